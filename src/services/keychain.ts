export interface Credentials {
  userId: string;
  token: string;
}

/** The platform's secure store, which holds the session credentials. */
export interface KeychainService {
  getCredentials(): Promise<Credentials | null>;
  setCredentials(credentials: Credentials): Promise<void>;
  removeCredentials(): Promise<void>;
}
