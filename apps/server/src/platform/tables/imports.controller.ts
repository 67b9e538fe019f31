import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../http/call';
import { Imports } from './imports';
import { tableFile } from './write-table';

@Controller()
export class ImportsController {
  constructor(private readonly imports: Imports) {}

  @Serves('previewImport')
  preview(@Input() { caller, query, body }: Call<'previewImport'>): Reply<'previewImport'> {
    return this.imports.preview(caller, query, body);
  }

  @Serves('applyImport')
  async apply(@Input() { caller, query, body, change }: Call<'applyImport'>): Reply<'applyImport'> {
    await this.imports.apply(caller, query, body, change);
  }

  @Serves('downloadImportTemplate')
  async template(@Input() { caller, query }: Call<'downloadImportTemplate'>): Reply<'downloadImportTemplate'> {
    return tableFile(await this.imports.table(caller, query, 'examples'), query.format);
  }

  @Serves('exportTable')
  async export(@Input() { caller, query }: Call<'exportTable'>): Reply<'exportTable'> {
    return tableFile(await this.imports.table(caller, query, 'current'), query.format);
  }
}
