import type { z } from 'zod';
import { i18n } from '@/lib/i18n';

/** Words for the rules that bring no message of their own. */
export function messageOfIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input == null || issue.input === '') return i18n.t('form.required');
  if (issue.code === 'too_small' && issue.origin === 'array')
    return i18n.t('form.chooseMore', { count: Number(issue.minimum) });
  if (issue.code === 'too_small' && issue.origin === 'string')
    return i18n.t('form.tooShort', { count: Number(issue.minimum) });
  if (issue.code === 'too_big' && issue.origin === 'string')
    return i18n.t('form.tooLong', { count: Number(issue.maximum) });
  if (issue.code === 'invalid_format' && issue.format === 'email') return i18n.t('form.email');
  return i18n.t('form.invalid');
}
