import { api, fields, type StoredFile } from '@defray/core';
import { z } from 'zod';

export const termsSchema = z.object({
  paidOn: fields.calendarDate,
  payingAccountId: z.string().nullable(),
  reference: api.payDocument.body.shape.reference.unwrap(),
  proofs: z.custom<StoredFile[]>(),
});

export const blankTerms = (today: string): z.input<typeof termsSchema> => ({
  paidOn: today,
  payingAccountId: null,
  reference: '',
  proofs: [],
});
