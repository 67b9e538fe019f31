import type { Claim } from '@defray/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Note, Panel, SectionHeader, Sheet, useWide } from '@/components/ui';
import { ClaimAllocation } from '@/features/allocation/claim-allocation';
import { LineRow } from '@/features/lines/line-row';
import { useLineName } from '@/features/lines/use-line-name';
import { useLineAmendments } from '@/features/review/use-line-amendments';
import { TripRow } from '@/features/travel-requests/trip-link';
import { useTripRemarks } from '@/features/travel-requests/use-trip-remarks';
import { useKeys } from '@/lib/keys';
import { DocumentLayout } from './document-layout';
import { FlagNotices } from './flag-notices';
import { LineDetails } from './line-details';

const ROOM_FOR_RECEIPT = 600;
const FIRST_LINES = 30;

export function ClaimBody({ document }: { document: Claim }) {
  const { t } = useTranslation();
  const nameOf = useLineName();
  const [beside, setBeside] = useState(useWide());
  const [openId, setOpenId] = useState<string>();
  const [shown, setShown] = useState(FIRST_LINES);
  const { lines, trip } = document;
  const remarks = useTripRemarks(lines, trip);
  const isSplit = document.allocationMode === 'perLine';
  const chosen = lines.find(({ id }) => id === openId);
  const aside = beside ? (chosen ?? lines.find(({ receipts }) => receipts.length > 0) ?? lines[0]) : undefined;
  const amendments = useLineAmendments(document, () => beside || setOpenId(undefined));
  const step = (by: number) => aside && setOpenId((lines[lines.indexOf(aside) + by] ?? aside).id);
  useKeys({ n: () => step(1), p: () => step(-1) });

  return (
    <View
      className="flex-row items-start gap-4"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setBeside(layout.width >= ROOM_FOR_RECEIPT)}
    >
      <View className="flex-1">
        <DocumentLayout document={document}>
          {trip && (
            <TripRow trip={trip} onPress={trip.readable ? () => router.push(`/documents/${trip.id}`) : undefined} />
          )}
          <SectionHeader
            title={t('documents.expenses', { count: lines.length })}
            action={lines.length > shown ? { label: t('common.seeAll'), onPress: () => setShown(Infinity) } : undefined}
          />
          {lines.length === 0 && <Note>{t('documents.noExpenses')}</Note>}
          <Panel>
            {lines.slice(0, shown).map((line) => (
              <LineRow
                key={line.id}
                line={line}
                assumedOwnerId={document.applicantId}
                remark={remarks.get(line.id)}
                selected={line === aside && lines.length > 1}
                onPress={() => setOpenId(line.id)}
              />
            ))}
          </Panel>
          {document.actions.includes('supplement') && <Note icon="paperclip">{t('review.supplementHint')}</Note>}
          <ClaimAllocation claim={document} />
        </DocumentLayout>
      </View>
      {aside && (
        <View className="top-0 w-[40%] gap-3 web:sticky">
          <LineDetails key={aside.id} line={aside} beside isSplit={isSplit} />
          {amendments.buttonsFor(aside)}
        </View>
      )}
      <Sheet
        open={Boolean(chosen) && !beside}
        onClose={() => setOpenId(undefined)}
        title={nameOf(chosen)}
        footer={amendments.buttonsFor(chosen)}
      >
        {chosen && <FlagNotices document={document} line={chosen} />}
        {chosen && <LineDetails line={chosen} isSplit={isSplit} />}
      </Sheet>
      {amendments.sheet}
    </View>
  );
}
