/** Locks the app with the phone's own screen lock. */
export interface DeviceLock {
  /** False when the phone has no biometrics or passcode that an app can ask for. */
  isAvailable(): Promise<boolean>;
  /** Asks for a face, fingerprint or passcode. False when the person cancels or fails. */
  authenticate(reason: string): Promise<boolean>;
  hideInTaskSwitcher(hidden: boolean): void;
}
