import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { BOX_QUERIES } from './boxes';
import { DocumentLists } from './document-lists';

@Controller()
export class DocumentsController {
  constructor(private readonly lists: DocumentLists) {}

  @Serves('listDocuments')
  list(@Input() { caller, query }: Call<'listDocuments'>): Reply<'listDocuments'> {
    return this.lists.page(caller, BOX_QUERIES[query.box](caller), query);
  }
}
