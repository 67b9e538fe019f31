import { randomUUID } from 'node:crypto';
import { Controller } from '@nestjs/common';
import { DocumentsService } from '../documents/documents.service';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { ClaimsService } from './claims.service';

@Controller()
export class ClaimsController {
  constructor(
    private readonly claims: ClaimsService,
    private readonly documents: DocumentsService,
  ) {}

  @Serves('saveClaim')
  async save(@Input() { caller, body, change }: Call<'saveClaim'>): Reply<'saveClaim'> {
    const id = await change(() => this.claims.save(caller, { id: body.id ?? randomUUID(), mayCreate: true }, body));
    return this.claims.view(caller, await this.documents.read(caller, id));
  }

  @Serves('updateClaim')
  async update(@Input() { caller, params: { id }, body, change }: Call<'updateClaim'>): Reply<'updateClaim'> {
    await change(() => this.claims.save(caller, { id, mayCreate: false }, body));
    return this.claims.view(caller, await this.documents.read(caller, id));
  }
}
