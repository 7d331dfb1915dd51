export type Verdict = 'confirmed' | 'refused' | 'unavailable';

/** Asks the device whether its owner is there, by biometrics or passcode. */
export interface OwnerCheck {
  /** A passkey can be lost. Enrolling again replaces it, and asks for the same proof. */
  usesPasskey: boolean;
  enrol(prompt: string): Promise<Verdict>;
  confirm(prompt: string): Promise<Verdict>;
}
