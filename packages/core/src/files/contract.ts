import { z } from 'zod';
import { byId, bytes, id, text } from '../http/fields';
import { defineRoutes } from '../http/route';
import { fileReading, invoiceFacts } from './reading';

export const MAX_FILE_MB = 25;

const PREFIX = '/files/';
export const filePathOf = (fileId: string) => PREFIX + fileId;
export const fileIdOf = (path: string) => path.slice(PREFIX.length);

export const filePath = z
  .string()
  .toLowerCase()
  .refine((path) => path.startsWith(PREFIX) && id.safeParse(fileIdOf(path)).success, 'Expected /files/<id>');

export const storedFile = z.object({
  id,
  path: z.string(),
  name: z.string(),
  mimeType: z.string(),
  size: z.int(),
  fingerprint: z.string().optional().describe('The same for copies of one file, and for one e-invoice in any format'),
  invoice: invoiceFacts.optional().describe('Once the file has been read, if it is an e-invoice'),
});
export type StoredFile = z.infer<typeof storedFile>;

export const fileRoutes = defineRoutes({
  uploadFile: {
    method: 'PUT',
    path: '/files/:id',
    summary: 'Store a file under an id that the client made',
    access: 'member',
    params: byId,
    query: z.object({ name: text(255).min(1).default('file') }),
    body: bytes,
    reply: storedFile,
  },
  downloadFile: {
    method: 'GET',
    path: '/files/:id',
    summary: 'Read a file that the caller uploaded, or one on a record that they may read',
    access: 'member',
    params: byId,
    reply: bytes,
  },
  getFileReading: {
    method: 'GET',
    path: '/files/:id/reading',
    summary: 'Get what was read in a file. Waits a few seconds for it, then answers `pending`',
    access: 'member',
    params: byId,
    reply: fileReading,
  },
  downloadFilePage: {
    method: 'GET',
    path: '/files/:id/picture',
    summary: 'Get a page of a PDF, or a photo, as a JPEG',
    access: 'member',
    params: byId,
    query: z.object({ page: z.coerce.number<number>().int().min(1).default(1) }),
    reply: bytes,
  },
});
