import { type DocumentBase, isPayable } from '@defray/core';
import { groupBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Panel, Row, Text, useCramped, useTextScale } from '@/components/ui';
import { useNames } from '../use-names';

export const NAMED_PEOPLE = ['applicantId', 'chargeToId', 'payeeId'] as const;

const LONGEST_NAME_IN_A_COLUMN = 18;

/** Side by side while they differ and fit, and otherwise a row for each person with all that they are. */
export function PeopleSummary({ document }: { document: DocumentBase }) {
  const { t } = useTranslation();
  const fontScale = useTextScale();
  const { nameOf, leading, within } = useNames();
  const { applicantId, filedById } = document;

  const parts = NAMED_PEOPLE.filter((field) => field !== 'payeeId' || isPayable(document.kind)).map((field) => {
    const id = document[field];
    const differs = field === 'payeeId' && id !== applicantId;
    return { id, differs, label: t(differs ? 'documents.flags.payee_differs' : `documents.people.${field}`) };
  });
  const people = Object.entries(groupBy(parts, ({ id }) => id));
  const fit = !useCramped() && parts.every(({ id }) => leading(id).length * fontScale <= LONGEST_NAME_IN_A_COLUMN);

  return (
    <Panel>
      {people.length > 1 && fit ? (
        <View className="flex-row gap-2 px-2.5 py-3">
          {parts.map(({ id, differs, label }) => (
            <View key={label} accessible className="flex-1 items-center">
              <Avatar id={id} name={nameOf(id)} />
              <Text
                variant="secondary"
                className="mt-1 text-center"
                {...(differs && { tone: 'warning', weight: 'semibold' })}
              >
                {label}
              </Text>
              <Text weight="semibold" className="max-w-full text-center">
                {leading(id)}
              </Text>
            </View>
          ))}
        </View>
      ) : (
        people.map(([id, theirs]) => (
          <Row
            key={id}
            leading={<Avatar id={id} name={nameOf(id)} />}
            overline={theirs.map(({ label }) => label).join(' · ')}
            title={<Text weight="semibold">{leading(id)}</Text>}
          />
        ))
      )}
      {filedById !== applicantId && (
        <Text variant="secondary" className="px-3.5 py-2 text-center">
          {t('documents.people.filedBy', { name: within(filedById) })}
        </Text>
      )}
    </Panel>
  );
}
