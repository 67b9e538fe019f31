import type { Advance, Claim, DocumentDetail, TravelRequest } from '@defray/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { usePrint } from '@/lib/print';
import { useAll } from '@/lib/query';
import type { Fact } from './parts';
import { useClaimParts } from './use-claim-parts';
import { useTripParts } from './use-trip-parts';
import { useVoucher, type VoucherParts } from './use-voucher';

type Printing<Document = DocumentDetail> = { document: Document; onDone: () => void };

/** Draws nothing, and prints once. Each kind has a component, so that a claim does not load what only a trip needs. */
export function PrintVoucher({ document, onDone }: Printing) {
  if (document.kind === 'claim') return <OfClaim document={document} onDone={onDone} />;
  if (document.kind === 'advance') return <OfAdvance document={document} onDone={onDone} />;
  return <OfTrip document={document} onDone={onDone} />;
}

function OfClaim(props: Printing<Claim>) {
  const partsOf = useClaimParts();
  return <Print {...props} parts={() => partsOf(props.document)} />;
}

function OfTrip(props: Printing<TravelRequest>) {
  const partsOf = useTripParts();
  return <Print {...props} parts={async () => partsOf(props.document)} />;
}

function OfAdvance(props: Printing<Advance>) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { trip, settleBy, paidAt, outstanding } = props.document;
  const facts: Fact[] = [
    [t('documents.line.trip'), trip?.number],
    [t('advances.settleBy'), settleBy],
    [t('advances.outstanding'), paidAt && money(outstanding)],
  ];
  return <Print {...props} parts={async () => ({ facts })} />;
}

function Print({ document, parts, onDone }: Printing & { parts: () => Promise<VoucherParts> }) {
  const print = usePrint();
  const voucherOf = useVoucher();
  const lists = [useAll('listProjects'), useAll('listExpenseTypes')];
  const hasNames = useDirectory().isReady && lists.every(({ isPending }) => !isPending);
  const start = useEffectEvent(() =>
    print.mutate(async () => voucherOf(document, await parts()), { onSettled: onDone }),
  );
  useEffect(() => {
    if (hasNames) start();
  }, [hasNames]);
  return null;
}
