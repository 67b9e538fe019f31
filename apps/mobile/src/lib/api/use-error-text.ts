import { REFUSALS, type Refusal } from '@defray/core';
import { isPlainObject } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, type Formats } from '../format';
import { StorageError } from '../storage-error';
import { ApiError } from './api-error';

const isRefusal = (value: unknown): value is Refusal => isPlainObject(value) && value.code in REFUSALS;

/** In every refusal, `amount` is a decimal in the home currency and `date` is a calendar date. */
function formatParams({ params = {} }: Refusal, formats: Formats) {
  const { amount, date } = params;
  return { ...params, amount: amount && formats.money(amount), date: date && formats.shortDate(String(date)) };
}

/** Puts a failed call, or a refusal from one of core's rules, into the user's language. */
export function errorTextOf(error: unknown, t: TFunction, formats: Formats): string {
  const refusal = error instanceof ApiError ? error.refusal : error;
  if (isRefusal(refusal)) return t(`refusals.${refusal.code}`, { replace: formatParams(refusal, formats) });
  if (error instanceof StorageError) return t('errors.storageFull');
  if (!(error instanceof ApiError)) return t('errors.unexpected');
  // A newer server may know a refusal that this app does not.
  return error.kind === 'refusal' ? error.message : t(`errors.${error.kind}`);
}

export function useErrorText() {
  const { t } = useTranslation();
  const formats = useFormat();
  return useCallback((error: unknown) => errorTextOf(error, t, formats), [t, formats]);
}
