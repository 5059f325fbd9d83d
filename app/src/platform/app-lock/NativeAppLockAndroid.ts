import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Codegen reads this file by its name. AppLockModule.kt implements it. */
export interface Spec extends TurboModule {
  hasScreenLock(): Promise<boolean>;
  authenticate(title: string): Promise<boolean>;
  setSecure(secure: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AppLockAndroid');
