import { REFUSALS, type Refusal } from '@defray/core';
import { isPlainObject } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StorageError } from '../storage-error';
import { ApiError } from './api-error';

const isRefusal = (value: unknown): value is Refusal => isPlainObject(value) && value.code in REFUSALS;

/** Puts a failed call, or a refusal from one of core's rules, into the user's language. */
export function errorTextOf(error: unknown, t: TFunction): string {
  const refusal = error instanceof ApiError ? error.refusal : error;
  if (isRefusal(refusal)) return t(`refusals.${refusal.code}`, { replace: refusal.params });
  if (error instanceof StorageError) return t('errors.storageFull');
  if (!(error instanceof ApiError)) return t('errors.unexpected');
  // A newer server may know a refusal that this app does not.
  return error.kind === 'refusal' ? error.message : t(`errors.${error.kind}`);
}

export function useErrorText() {
  const { t } = useTranslation();
  return useCallback((error: unknown) => errorTextOf(error, t), [t]);
}
