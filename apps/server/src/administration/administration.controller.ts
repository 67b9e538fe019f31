import { Controller } from '@nestjs/common';
import { CompaniesService } from '../companies/companies.service';
import { Attempts } from '../platform/http/attempts';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { zipFile } from '../platform/zip';
import { AdministrationService } from './administration.service';
import { Admission } from './admission';
import { CompanyExport } from './company-export';
import { Overviews } from './overviews';

@Controller()
export class AdministrationController {
  constructor(
    private readonly attempts: Attempts,
    private readonly companies: CompaniesService,
    private readonly administration: AdministrationService,
    private readonly admission: Admission,
    private readonly exports: CompanyExport,
    private readonly overviews: Overviews,
  ) {}

  @Serves('createCompany')
  async createCompany(@Input() { caller: { userId }, body, change }: Call<'createCompany'>): Reply<'createCompany'> {
    await this.admission.checkFounder(userId);
    return this.companies.view(userId, await change(() => this.administration.createCompany(userId, body)));
  }

  @Serves('getOverview')
  overview(@Input() { caller }: Call<'getOverview'>): Reply<'getOverview'> {
    return this.overviews.of(caller);
  }

  @Serves('exportCompany')
  async export(@Input() { caller }: Call<'exportCompany'>): Reply<'exportCompany'> {
    await this.attempts.count({ [`export of ${caller.companyId}`]: 5 });
    return zipFile(await this.exports.stream(caller));
  }

  @Serves('deleteCompany')
  async delete(@Input() { caller, body, change }: Call<'deleteCompany'>): Reply<'deleteCompany'> {
    await change(() => this.administration.deleteCompany(caller, body.name));
  }
}
