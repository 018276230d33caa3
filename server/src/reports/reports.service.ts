import { randomUUID } from 'node:crypto';
import { Inject, Injectable, Logger } from '@nestjs/common';
import type { Actor } from '../auth/actor.js';
import { ApiError } from '../common/api-error.js';
import { Clock, HOUR_MS } from '../common/clock.js';
import { describeError } from '../common/describe-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { DatabaseService } from '../database/database.service.js';
import { consumeQuota } from '../rate-limits/consume-quota.js';
import { SubscriptionsService } from '../subscriptions/subscriptions.service.js';
import { getUserProfile } from '../users/users.records.js';
import { buildReportContent } from './build-report.js';
import { loadThreads } from './load-threads.js';
import type { NewReport, Report } from './reports.schemas.js';
import { Summarizer } from './summarizer.js';

@Injectable()
export class ReportsService {
  private readonly logger = new Logger(ReportsService.name);

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly subscriptions: SubscriptionsService,
    private readonly summarizer: Summarizer,
  ) {}

  /** The server keeps no report. */
  async createReport(actor: Actor, newReport: NewReport): Promise<Report> {
    const { sourceIds, locale, regionCode, today } = newReport;
    const { db } = this.database;
    const createdAt = this.clock.getNow();
    await this.subscriptions.assertSubscriber(actor);
    const threads = await loadThreads(db, actor.userId, sourceIds);
    await this.consumeReportQuota(actor, createdAt);

    const profile = await getUserProfile(db, actor.userId);
    const request = {
      user: { id: actor.userId, name: profile.name },
      locale: locale ?? profile.locale,
      regionCode,
      today: today ?? createdAt.slice(0, 10),
      threads,
    };
    const summary = await this.summarizer.summarize(request).catch((error: unknown) => {
      this.logger.error(describeError(error));
      throw new ApiError('summary_unavailable', 'The summarizer failed or timed out. Retry later.');
    });
    return {
      id: randomUUID(),
      createdAt,
      summarizer: this.summarizer.kind,
      ...buildReportContent(request, summary, sourceIds),
    };
  }

  private async consumeReportQuota({ userId }: Actor, now: string): Promise<void> {
    const { isExceeded, resetsInMs } = await consumeQuota(this.database.db, now, {
      key: `reports ${userId}`,
      limit: this.config.REPORTS_PER_USER_PER_HOUR,
      windowMs: HOUR_MS,
    });
    if (isExceeded) throw new ApiError('rate_limited', 'Too many reports in one hour.', resetsInMs);
  }
}
