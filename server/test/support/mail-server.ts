import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** The address that `MailServer` answers with 550. */
export const REJECTED_ADDRESS = 'no-such-mailbox@example.com';

/** A real SMTP server on loopback that keeps what it receives. */
export class MailServer {
  private readonly deliveries: { recipients: string[]; mail: ParsedMail }[] = [];
  private server?: SMTPServer;
  private port = 0;
  /** While false, connections are refused with 421. The server keeps its port. */
  isAvailable = true;

  get url(): string {
    return `smtp://127.0.0.1:${this.port}`;
  }

  async start(): Promise<void> {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onConnect: (_session, done) =>
        done(
          this.isAvailable
            ? undefined
            : Object.assign(new Error('Unavailable'), { responseCode: 421 }),
        ),
      onRcptTo: ({ address }, _session, done) =>
        done(address === REJECTED_ADDRESS ? new Error('No such mailbox') : undefined),
      onData: (stream, { envelope }, done) => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        simpleParser(stream).then((mail) => {
          this.deliveries.push({ recipients, mail });
          done();
        }, done);
      },
    });
    const listener = this.server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    this.port = (listener.address() as AddressInfo).port;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server?.close(resolve));
  }

  getMails(address: string): ParsedMail[] {
    return this.deliveries
      .filter(({ recipients }) => recipients.includes(address))
      .map(({ mail }) => mail);
  }

  getLatestCode(address: string): string {
    const code = this.getMails(address)
      .at(-1)
      ?.text?.match(/^\d{6}$/m)?.[0];
    if (!code) throw new Error(`No sign-in code was mailed to ${address}.`);
    return code;
  }
}
