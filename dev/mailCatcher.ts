import axios from 'axios';

const POLL_INTERVAL_MS = 50;
const MAIL_TIMEOUT_MS = 10_000;

export interface Mail {
  id: string;
  subject: string;
  text: string;
}

/** Returns the mails that the MailDev at `mailUrl` caught for `email`, oldest first. */
export async function listMails(mailUrl: string, email: string): Promise<Mail[]> {
  const response = await axios.get<Mail[]>(`${mailUrl}/api/email`, {
    params: { 'to.address': email },
  });
  return response.data;
}

/** Calls `requestCode`, then returns the code in the first sign-in mail that follows. */
export async function receiveSignInCode(
  mailUrl: string,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const previousMailCount = (await listMails(mailUrl, email)).length;
  await requestCode();

  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    for (const mail of (await listMails(mailUrl, email)).slice(previousMailCount)) {
      const code = /\b\d{6}\b/.exec(mail.text)?.[0];
      if (code) {
        return code;
      }
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`No sign-in code for ${email} reached ${mailUrl} within ${MAIL_TIMEOUT_MS} ms.`);
}
