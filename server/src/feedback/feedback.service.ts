import { Inject, Injectable } from '@nestjs/common';
import type { Actor } from '../auth/actor.js';
import { ApiError } from '../common/api-error.js';
import { DAY_MS } from '../common/clock.js';
import { CONFIG, type Config } from '../config/config.js';
import { feedback } from '../database/schema/index.js';
import type { Mail } from '../mail/mail.js';
import { consumeQuota } from '../rate-limits/consume-quota.js';
import { loadRecord, type RecordOf } from '../sync/record-types.js';
import { WriteService } from '../sync/write.service.js';
import type { NewFeedback } from './feedback.schemas.js';

const DAILY_LIMIT = 20;

function createFeedbackMail(to: string, user: RecordOf<'user'>, text: string): Mail {
  const name = user.displayName ?? user.email;
  return {
    to,
    replyTo: user.email,
    locale: 'en',
    subject: `Tendril feedback from ${name}`,
    introduction: `New feedback from ${user.email} (locale: ${user.locale}).`,
    highlight: name,
    closing: text,
  };
}

@Injectable()
export class FeedbackService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly writes: WriteService,
  ) {}

  createFeedback(actor: Actor, { id, text }: NewFeedback): Promise<void> {
    return this.writes.run(actor, async (write) => {
      const { db, now, userId } = write;
      const quota = { key: `feedback from ${userId}`, limit: DAILY_LIMIT, windowMs: DAY_MS };
      // A 429 would be retried, and would block every later item of the device's outbox.
      if ((await consumeQuota(db, now, quota)).isExceeded) {
        throw new ApiError(
          'feedback_limit_reached',
          `A user may send at most ${DAILY_LIMIT} feedback messages a day.`,
        );
      }
      await db.insert(feedback).values({ id, userId, text, createdAt: now });
      if (this.config.FEEDBACK_EMAIL) {
        const user = await loadRecord(db, 'user', userId, userId);
        write.sendMailAfterCommit(createFeedbackMail(this.config.FEEDBACK_EMAIL, user, text));
      }
    });
  }
}
