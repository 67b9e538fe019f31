import { Controller, Header, StreamableFile } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { FilesService } from './files.service';

/** Everything else, XML and SVG above all, could run scripts in a browser and leaves as plain bytes. */
const PASSIVE_TYPES = /^(image\/(jpeg|png|webp|gif|heic|heif|avif)|application\/pdf)$/;

@Controller()
export class FilesController {
  constructor(private readonly files: FilesService) {}

  @Serves('uploadFile')
  upload(@Input() { caller, params, query, body }: Call<'uploadFile'>): Reply<'uploadFile'> {
    return this.files.store(caller, params.id, query.name, body);
  }

  @Serves('downloadFile')
  @Header('Content-Security-Policy', "sandbox; default-src 'none'")
  async download(@Input() { caller, params }: Call<'downloadFile'>): Reply<'downloadFile'> {
    const { content, mimeType, size } = await this.files.open(caller, params.id);
    const type = PASSIVE_TYPES.test(mimeType) ? mimeType : 'application/octet-stream';
    return new StreamableFile(content, { type, length: size, disposition: 'attachment' });
  }

  @Serves('getFileReading')
  reading(@Input() { caller, params }: Call<'getFileReading'>): Reply<'getFileReading'> {
    return this.files.reading(caller, params.id);
  }

  @Serves('downloadFilePage')
  async page(@Input() { caller, params, query }: Call<'downloadFilePage'>): Reply<'downloadFilePage'> {
    return new StreamableFile(await this.files.page(caller, params.id, query.page), { type: 'image/jpeg' });
  }
}
