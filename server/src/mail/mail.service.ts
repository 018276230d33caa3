import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { ApiError } from '../common/api-error.js';
import { describeError } from '../common/describe-error.js';
import { CONFIG, type Config } from '../config/config.js';
import type { Mail } from './mail.js';
import { renderMail } from './render-mail.js';

const SMTP_TIMEOUT_MS = 10_000;

/** Whether the SMTP server answered RCPT TO with "no such mailbox" (550, 551, 553) or 501. */
function isRecipientRejected(error: unknown): boolean {
  const { command, responseCode } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && [501, 550, 551, 553].includes(responseCode ?? 0);
}

@Injectable()
export class MailService implements OnApplicationShutdown {
  private readonly transport;
  private readonly logger = new Logger(MailService.name);
  private backgroundQueue = Promise.resolve();

  constructor(@Inject(CONFIG) config: Config) {
    this.transport = createTransport(
      {
        url: config.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.MAIL_FROM },
    );
  }

  /** Resolves when the SMTP server has accepted the mail. */
  async send(mail: Mail): Promise<void> {
    try {
      await this.transport.sendMail(renderMail(mail));
    } catch (error) {
      this.logger.error(describeError(error));
      throw isRecipientRejected(error)
        ? new ApiError('email_rejected', 'The mail server rejected the address in email.')
        : new ApiError('mail_unavailable', 'The mail server cannot be reached. Retry later.');
    }
  }

  /** Sends one mail at a time. A failure is logged by `send` and fails no request. */
  sendInBackground(mail: Mail): void {
    this.backgroundQueue = this.backgroundQueue.then(() => this.send(mail)).catch(() => undefined);
  }

  waitForBackgroundMail(): Promise<void> {
    return this.backgroundQueue;
  }

  onApplicationShutdown(): Promise<void> {
    return this.waitForBackgroundMail();
  }
}
