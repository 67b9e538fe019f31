import { z } from 'zod';
import { filePath, storedFile } from '../files/contract';
import { byId, bytes, decimal, id, page, pageQuery, text, timestamp } from '../http/fields';
import { defineRoutes } from '../http/route';

export const MAX_MESSAGE_LENGTH = 4000;
/** Each reader's copy is a row in the database. */
export const MAX_CONFIDENTIAL_IMAGE_MB = 5;

const message = z.object({
  id,
  docId: id,
  position: z.int().describe('Counts the thread’s messages from 1'),
  senderId: id,
  text: z.string().nullable().describe('Null if it is confidential'),
  imagePath: z.string().nullable(),
  image: storedFile.nullable(),
  line: z
    .object({ id, label: z.string(), amount: decimal, currency: z.string() })
    .nullable()
    .describe('The expense that it is about, as it then stood'),
  question: z.boolean(),
  confidential: z.boolean(),
  readerIds: z.array(id).describe('Who it was sent to'),
  readBy: z.array(id),
  sealed: z.boolean().describe('It is confidential, and the caller can still read it'),
  burned: z.boolean().describe('It was confidential, and no copy is left'),
  createdAt: timestamp,
});
export type Message = z.infer<typeof message>;

const readerIds = z.array(id).min(1).max(200);

const placement = {
  id: id.optional().describe('Sending the same id again posts nothing'),
  lineId: id.optional(),
};

export const chatRoutes = defineRoutes({
  listMessages: {
    method: 'GET',
    path: '/documents/:id/messages',
    summary: 'Read the latest messages of a document, oldest first. The next page has those before them',
    access: 'member',
    params: byId,
    query: pageQuery(200),
    reply: page(message),
  },
  listParticipants: {
    method: 'GET',
    path: '/documents/:id/participants',
    summary: 'List who else a message on this document would go to',
    access: 'member',
    params: byId,
    reply: z.object({ userIds: z.array(id) }),
  },
  postMessage: {
    method: 'POST',
    path: '/documents/:id/messages',
    summary: 'Post a message',
    access: 'member',
    creates: true,
    params: byId,
    body: z
      .strictObject({
        ...placement,
        text: text(MAX_MESSAGE_LENGTH).default(''),
        imagePath: filePath.optional(),
        question: z.boolean().default(false).describe('Marks a document that waits for the caller as awaiting a reply'),
        confidential: z.boolean().default(false),
        readerIds: readerIds.optional().describe('Of a confidential message. All other participants by default'),
      })
      .refine(({ confidential, imagePath }) => !(confidential && imagePath), {
        path: ['imagePath'],
        error: 'A stored file cannot be confidential. Send the image to /documents/:id/confidential-images',
      })
      .refine(({ confidential, readerIds }) => confidential || !readerIds, {
        path: ['readerIds'],
        error: 'Only a confidential message can be kept from the others',
      }),
    reply: message,
  },
  postConfidentialImage: {
    method: 'POST',
    path: '/documents/:id/confidential-images',
    summary: 'Post an image as a confidential message. It never reaches the stored files',
    access: 'member',
    creates: true,
    params: byId,
    query: z.strictObject({
      ...placement,
      question: z.stringbool().default(false),
      readerIds: z
        .string()
        .transform((list) => list.split(','))
        .pipe(readerIds)
        .optional()
        .describe('With commas between'),
    }),
    body: bytes,
    reply: message,
  },
  readThread: {
    method: 'POST',
    path: '/documents/:id/messages/read',
    summary: 'Mark a thread read up to a position. Confidential messages stay sealed',
    access: 'member',
    params: byId,
    body: z.object({ upTo: z.int32().positive().optional() }),
  },
  readMessage: {
    method: 'POST',
    path: '/messages/:id/read',
    summary: 'Read a message. A confidential one is given once, and the caller’s copy is deleted',
    access: 'member',
    params: byId,
    reply: message.extend({ imageData: z.string().nullable().describe('A confidential image, as a data: URL') }),
  },
});
