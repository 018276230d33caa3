import { randomUUID } from 'node:crypto';
import { receiveSignInCode } from '../../dev/mailCatcher';
import { signInWithMailedCode } from '../../dev/signInWithMailedCode';
import { createApi, type Api } from '../../src/api/createApi';
import type { Language } from '../../src/domain/languages';
import { createServerConnection } from '../../src/services/createServerConnection';
import type { Credentials } from '../../src/services/keychain';
import { API_URL, MAIL_URL } from './environment.mts';

export interface Account extends Credentials {
  email: string;
  /** Calls the server as this user. */
  api: Api;
}

export interface AccountOptions {
  displayName?: string;
  email?: string;
  /** The language of the user's mails. */
  language?: Language;
}

/** Returns an address that no other test uses. */
export function createEmailAddress(): string {
  return `user${randomUUID().slice(0, 8)}@example.com`;
}

/** Opens a new session through the real code flow. `email` may be a seeded test login. */
export async function signIn(email: string, language?: Language): Promise<Account> {
  const serverUrls = { apiUrl: API_URL, mailUrl: MAIL_URL };
  const credentials = await signInWithMailedCode(serverUrls, email, language);
  const api = createApi(createServerConnection(API_URL), credentials.token);
  return { ...credentials, email, api };
}

/** Creates an empty account that has completed its first run. */
export async function createAccount({
  displayName = 'Maya',
  email = createEmailAddress(),
  language,
}: AccountOptions = {}): Promise<Account> {
  const account = await signIn(email, language);
  await account.api.call('updateUser', { body: { displayName } });
  return account;
}

/** Calls `requestCode`, then returns the sign-in code that the server mails to `email`. */
export function receiveCode(email: string, requestCode: () => Promise<unknown>): Promise<string> {
  return receiveSignInCode(MAIL_URL, email, requestCode);
}
