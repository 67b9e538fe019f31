import type { DocumentDetail, DocumentKind } from '@defray/core';
import type { Href } from 'expo-router';
import type { ComponentType } from 'react';
import type { IconName } from '@/components/ui';
import { AdvanceBody } from '@/features/advances/advance-body';
import { TripBody } from '@/features/travel-requests/trip-body';
import { ClaimBody } from './detail/claim-body';

type Kind<Document> = { icon: IconName; editHref: (id: string) => Href; Body: ComponentType<{ document: Document }> };

/** All that the document screens need to know of a kind. */
const KINDS: { [Document in DocumentDetail as Document['kind']]: Kind<Document> } = {
  advance: { icon: 'hand-coins', editHref: (id) => `/advances/${id}`, Body: AdvanceBody },
  claim: { icon: 'receipt-text', editHref: (id) => `/claims/${id}`, Body: ClaimBody },
  travel_request: { icon: 'plane', editHref: (id) => `/travel-requests/${id}`, Body: TripBody },
};

// Each `Body` is handed documents of its own kind.
export const kindOf = ({ kind }: { kind: DocumentKind }) => KINDS[kind] as Kind<DocumentDetail>;
