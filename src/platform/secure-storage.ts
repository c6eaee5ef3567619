export interface SecureStorage {
  /** Resolves null if the value is absent or its Keystore key was invalidated. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}
