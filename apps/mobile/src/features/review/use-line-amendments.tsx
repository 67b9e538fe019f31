import type { Claim, ExpenseLine } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { LowerSheet } from './lower-sheet';
import { RecodeSheet } from './recode-sheet';
import { SupplementSheet } from './supplement-sheet';

const AMENDMENTS = [
  { action: 'supplement', icon: 'paperclip', Sheet: SupplementSheet },
  { action: 'lower', icon: 'scissors', Sheet: LowerSheet },
  { action: 'recode', icon: 'pencil-line', Sheet: RecodeSheet },
] as const;

/** What the reader may change about an expense of a submitted claim: the buttons, and the sheet that is open. */
export function useLineAmendments(claim: Claim, onOpen: () => void) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<(typeof AMENDMENTS)[number] & { line: ExpenseLine }>();
  const offered = AMENDMENTS.filter(({ action }) => claim.actions.includes(action));

  const buttonsFor = (line: ExpenseLine | undefined) =>
    line &&
    offered.length > 0 && (
      <View className="shrink grow gap-2.5">
        {offered.map((amendment) => (
          <Button
            key={amendment.action}
            variant="secondary"
            icon={amendment.icon}
            label={t(`review.${amendment.action}`)}
            onPress={() => {
              onOpen();
              setOpen({ ...amendment, line });
            }}
          />
        ))}
      </View>
    );
  return {
    buttonsFor,
    sheet: open && <open.Sheet claim={claim} line={open.line} onClose={() => setOpen(undefined)} />,
  };
}
