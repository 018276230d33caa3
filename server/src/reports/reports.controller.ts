import { Body, Controller, Post } from '@nestjs/common';
import { CurrentActor, type Actor } from '../auth/actor.js';
import { ReturnsCreated } from '../common/route.decorators.js';
import { NewReportSchema, ReportSchema, type NewReport } from './reports.schemas.js';
import { ReportsService } from './reports.service.js';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post()
  @ReturnsCreated(ReportSchema)
  createReport(@CurrentActor() actor: Actor, @Body({ schema: NewReportSchema }) body: NewReport) {
    return this.reports.createReport(actor, body);
  }
}
