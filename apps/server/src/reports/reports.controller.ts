import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { ReportsService } from './reports.service';

@Controller()
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Serves('getSpendingReport')
  spending(@Input() { caller, query }: Call<'getSpendingReport'>): Reply<'getSpendingReport'> {
    return this.reports.spending(caller, query);
  }
}
