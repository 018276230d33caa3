import { Inject, Injectable, Logger } from '@nestjs/common';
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
export class MailService {
  private readonly transport;
  private readonly logger = new Logger(MailService.name);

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
  async sendMail(mail: Mail): Promise<void> {
    try {
      await this.transport.sendMail(renderMail(mail));
    } catch (error) {
      this.logger.error(describeError(error));
      throw isRecipientRejected(error)
        ? new ApiError('email_rejected', 'The mail server rejected the address in email.')
        : new ApiError('mail_unavailable', 'The mail server cannot be reached. Retry later.');
    }
  }
}
