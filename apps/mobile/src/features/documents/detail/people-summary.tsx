import { type DocumentBase, isPayable } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Panel, Row, Text } from '@/components/ui';
import { useNames } from '../use-names';

export const NAMED_PEOPLE = ['applicantId', 'chargeToId', 'payeeId'] as const;

export function PeopleSummary({ document }: { document: DocumentBase }) {
  const { t } = useTranslation();
  const { nameOf, leading, within } = useNames();
  const { applicantId, filedById } = document;
  const fields = NAMED_PEOPLE.filter((field) => field !== 'payeeId' || isPayable(document.kind));

  return (
    <Panel>
      {fields.every((field) => document[field] === applicantId) ? (
        <Row
          leading={<Avatar id={applicantId} name={nameOf(applicantId)} />}
          overline={fields.map((field) => t(`documents.people.${field}`)).join(' · ')}
          title={leading(applicantId)}
        />
      ) : (
        <View className="flex-row gap-2 px-2.5 py-3">
          {fields.map((field) => {
            const differs = field === 'payeeId' && document.payeeId !== applicantId;
            return (
              <View key={field} accessible className="flex-1 items-center">
                <Avatar id={document[field]} name={nameOf(document[field])} />
                <Text
                  variant="secondary"
                  className="mt-1 text-center"
                  {...(differs && { tone: 'warning', weight: 'semibold' })}
                >
                  {t(differs ? 'documents.flags.payee_differs' : `documents.people.${field}`)}
                </Text>
                <Text weight="semibold" numberOfLines={3} className="max-w-full text-center">
                  {leading(document[field])}
                </Text>
              </View>
            );
          })}
        </View>
      )}
      {filedById !== applicantId && (
        <Text variant="secondary" className="px-3.5 py-2 text-center">
          {t('documents.people.filedBy', { name: within(filedById) })}
        </Text>
      )}
    </Panel>
  );
}
