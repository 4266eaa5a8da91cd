import type { StoreApi } from "zustand/vanilla";

export interface SessionState {
  status: "restoring" | "signed_out" | "signed_in";
  /** The server ended the session. The phone keeps the rider's data for their next sign-in. */
  isExpired: boolean;
}

/** Each action rejects with an error for `getErrorMessage`. */
export interface SessionController {
  store: StoreApi<SessionState>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  /** Clears the phone, also when the server is unreachable. Refused during a ride. */
  signOut(): Promise<void>;
  /** Clears the phone once the server has deleted the account. Refused during a ride. */
  deleteAccount(): Promise<void>;
}
