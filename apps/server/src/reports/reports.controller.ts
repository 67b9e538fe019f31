import { settledQuery } from '@defray/core';
import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { tableFile } from '../platform/tables';
import { zipFile, zipOf } from '../platform/zip';
import { Archive } from './archive';
import { ReportFiles } from './report-files';
import { ReportsService } from './reports.service';

@Controller()
export class ReportsController {
  constructor(
    private readonly reports: ReportsService,
    private readonly files: ReportFiles,
    private readonly archive: Archive,
  ) {}

  @Serves('getSpendingReport')
  spending(@Input() { caller, query }: Call<'getSpendingReport'>): Reply<'getSpendingReport'> {
    return this.reports.summarize(caller, { ...query, report: 'spending' });
  }

  @Serves('getReport')
  summary(@Input() { caller, query }: Call<'getReport'>): Reply<'getReport'> {
    return this.reports.summarize(caller, query);
  }

  @Serves('listReportLines')
  lines(@Input() { caller, query }: Call<'listReportLines'>): Reply<'listReportLines'> {
    return this.reports.list(caller, query);
  }

  @Serves('exportReport')
  async export(@Input() { caller, query }: Call<'exportReport'>): Reply<'exportReport'> {
    return tableFile(await this.files[query.content](caller, settledQuery(query)), query.format);
  }

  @Serves('downloadArchive')
  async download(@Input() { caller, query }: Call<'downloadArchive'>): Reply<'downloadArchive'> {
    return zipFile(zipOf(this.archive.entries(caller, query)));
  }
}
