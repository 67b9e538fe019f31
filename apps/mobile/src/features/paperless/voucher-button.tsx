import type { Advance, Claim, DocumentDetail, TravelRequest } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { usePrint } from '@/lib/print';
import type { Fact } from './parts';
import { useClaimParts } from './use-claim-parts';
import { useTripParts } from './use-trip-parts';
import { useVoucher, type VoucherParts } from './use-voucher';

/** Each kind has a component of its own, so that a claim does not load what only a trip needs. */
export function VoucherButton({ document }: { document: DocumentDetail }) {
  if (document.kind === 'claim') return <OfClaim claim={document} />;
  return document.kind === 'advance' ? <OfAdvance advance={document} /> : <OfTrip trip={document} />;
}

function OfClaim({ claim }: { claim: Claim }) {
  const partsOf = useClaimParts();
  return <PrintButton document={claim} parts={() => partsOf(claim)} />;
}

function OfTrip({ trip }: { trip: TravelRequest }) {
  const partsOf = useTripParts();
  return <PrintButton document={trip} parts={async () => partsOf(trip)} />;
}

function OfAdvance({ advance }: { advance: Advance }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const facts: Fact[] = [
    [t('documents.line.trip'), advance.trip?.number],
    [t('advances.settleBy'), advance.settleBy],
    [t('advances.outstanding'), advance.paidAt && money(advance.outstanding)],
  ];
  return <PrintButton document={advance} parts={async () => ({ facts })} />;
}

function PrintButton({ document, parts }: { document: DocumentDetail; parts: () => Promise<VoucherParts> }) {
  const { t } = useTranslation();
  const { isReady } = useDirectory();
  const print = usePrint();
  const voucherOf = useVoucher();
  return (
    <IconButton
      icon="printer"
      label={t('voucher.print')}
      disabled={print.isPending || !isReady}
      onPress={() => print.mutate(async () => voucherOf(document, await parts()))}
    />
  );
}
