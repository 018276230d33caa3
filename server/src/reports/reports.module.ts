import { Module } from '@nestjs/common';
import { CONFIG, type Config } from '../config/config.js';
import { SubscriptionsModule } from '../subscriptions/subscriptions.module.js';
import { BuiltInSummarizer } from './built-in/built-in-summarizer.js';
import { LanguageModelSummarizer } from './language-model/language-model-summarizer.js';
import { ReportsController } from './reports.controller.js';
import { ReportsService } from './reports.service.js';
import { Summarizer } from './summarizer.js';

function createSummarizer(config: Config): Summarizer {
  const { LANGUAGE_MODEL_URL: url, LANGUAGE_MODEL_NAME: model } = config;
  if (!url && !model) return new BuiltInSummarizer();
  if (!url || !model) {
    throw new Error(
      'Invalid configuration. Set both LANGUAGE_MODEL_URL and LANGUAGE_MODEL_NAME, or neither.',
    );
  }
  return new LanguageModelSummarizer({
    url,
    model,
    apiKey: config.LANGUAGE_MODEL_API_KEY,
    timeoutMs: config.LANGUAGE_MODEL_TIMEOUT_MS,
  });
}

@Module({
  imports: [SubscriptionsModule],
  controllers: [ReportsController],
  providers: [
    ReportsService,
    { provide: Summarizer, useFactory: createSummarizer, inject: [CONFIG] },
  ],
})
export class ReportsModule {}
