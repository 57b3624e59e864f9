export interface TokenStorage {
  read(): Promise<string | undefined>;
  write(token: string | undefined): Promise<void>;
  /** Reports a sign-in or sign-out in another window, where a platform has windows. */
  watch?(listener: (token: string | undefined) => void): void;
}
