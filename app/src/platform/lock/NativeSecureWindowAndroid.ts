import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Codegen reads this file by its name. SecureWindowPackage.kt implements it. */
export interface Spec extends TurboModule {
  setSecure(secure: boolean): void;
}

export default TurboModuleRegistry.get<Spec>('SecureWindowAndroid');
