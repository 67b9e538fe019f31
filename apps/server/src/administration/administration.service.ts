import { Injectable } from '@nestjs/common';
import sql, { join, raw } from 'sql-template-tag';
import { PackInstaller } from '../chart/pack-installer';
import { PACKS } from '../chart/starter-packs';
import { CompaniesService } from '../companies/companies.service';
import { DepartmentsService } from '../departments/departments.service';
import { ReleasedFiles } from '../files/released-files';
import { FlowsService } from '../flows/flows.service';
import { Directories } from '../members/directories';
import { MembersService } from '../members/members.service';
import { Database } from '../platform/database/database';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { folded } from '../platform/tables/spellings';
import { tablesOf } from './company-tables';

/** A company's beginning and its end, which reach across every feature. */
@Injectable()
export class AdministrationService {
  constructor(
    private readonly db: Database,
    private readonly companies: CompaniesService,
    private readonly directories: Directories,
    private readonly departments: DepartmentsService,
    private readonly members: MembersService,
    private readonly files: ReleasedFiles,
    private readonly packs: PackInstaller,
    private readonly flows: FlowsService,
  ) {}

  async createCompany(userId: string, { starterPack, ...settings }: Call<'createCompany'>['body']): Promise<string> {
    const company = await this.companies.create(userId, settings);
    await this.departments.createDefault(company, PACKS[starterPack].department);
    await this.members.add(company, userId, ['employee', 'admin']);
    await this.packs.install(company, starterPack);
    await this.flows.installDefaults(company.id);
    return company.id;
  }

  async deleteCompany(caller: Caller, typedName: string): Promise<string> {
    await this.directories.renew(caller);
    const { companyId, company, directory } = caller;
    if (directory.holdersOf('employee').length > 1) refuse('company_has_members');
    if (folded(typedName) !== folded(company.name)) refuse('company_name_differs', { field: 'name' });

    const files = await this.db.rows<{ hash: string }>(sql`SELECT hash FROM files WHERE company_id = ${companyId}`);
    await this.files.release(files.map(({ hash }) => hash));
    // Opens the append-only tables for this company's rows alone, until this transaction ends.
    await this.db.rows(sql`SELECT set_config('defray.erasing', ${companyId}, true)`);
    // Tables refer to each other in circles. In one statement, their keys are checked only once all rows are gone.
    const deletions = (await tablesOf(this.db, companyId)).map(
      ({ rows }, index) => sql`${raw(`deleted_${index}`)} AS (DELETE FROM ${rows})`,
    );
    await this.db.rows(sql`WITH ${join(deletions)} SELECT 1`);
    return companyId;
  }
}
