import { z } from 'zod';
import { byId, bytes, id, text } from '../http/fields';
import { defineRoutes } from '../http/route';

export const MAX_FILE_MB = 25;

const PREFIX = '/files/';
export const filePathOf = (fileId: string) => PREFIX + fileId;
export const fileIdOf = (path: string) => path.slice(PREFIX.length);

export const filePath = z
  .string()
  .toLowerCase()
  .refine((path) => path.startsWith(PREFIX) && id.safeParse(fileIdOf(path)).success, 'Expected /files/<id>');

export const storedFile = z.object({ id, path: z.string(), name: z.string(), mimeType: z.string(), size: z.int() });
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
});
