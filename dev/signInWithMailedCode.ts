import { createSession, createSignInCode } from '../src/api/generated';
import { createClient } from '../src/api/generated/client';
import type { Language } from '../src/domain/languages';
import type { Credentials } from '../src/services/keychain';
import { receiveSignInCode } from './mailCatcher';

export interface ServerUrls {
  apiUrl: string;
  mailUrl: string;
}

/** Signs in as a user does, reading the code from the mail catcher. The server has no bypass. */
export async function signInWithMailedCode(
  { apiUrl, mailUrl }: ServerUrls,
  email: string,
  locale?: Language,
): Promise<Credentials> {
  const client = createClient({ baseURL: apiUrl, throwOnError: true });
  const code = await receiveSignInCode(mailUrl, email, () =>
    createSignInCode({ client, body: { email, locale } }),
  );
  const { data } = await createSession({ client, body: { email, code, locale } });
  return { userId: data.user.id, token: data.token };
}
