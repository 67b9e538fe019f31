import type { DocumentKind } from '@defray/core';
import type { Href } from 'expo-router';
import type { IconName } from '@/components/ui';

type Kind = { icon: IconName; editHref: (id: string) => Href };

/** All that the document screens need to know of a kind. */
export const KINDS: Partial<Record<DocumentKind, Kind>> = {
  claim: { icon: 'receipt-text', editHref: (id) => `/claims/${id}` },
};
