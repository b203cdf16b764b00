/** The device's own way to tell its owner: face, fingerprint or passcode. */
export interface Unlocker {
  /** From now on, the device's present lock stands for this user. */
  enrol(uid: string): Promise<void>;
  forget(): Promise<void>;
  isEnrolled(): Promise<boolean>;
  /** Prompts, and gives the user who was enrolled. Null if it failed or was closed. */
  unlock(prompt: { title: string }): Promise<string | null>;
}
