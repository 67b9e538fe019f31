import { refusalOfFilingFor, refusalOfPeople, type DocumentKind, type Member, type People } from '@defray/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Banner, IconTile, Panel, Row, Text, TextLink } from '@/components/ui';
import { MemberPicker } from '@/features/members/member-picker';
import { useDirectory } from '@/features/members/use-directory';
import { useErrorText } from '@/lib/api';
import { useNames } from '../use-names';
import { changePerson, PERSON_FIELDS, type ChosenPeople, type Effect, type PersonField } from './change-person';
import type { Payout } from './use-payout';

type PeoplePanelProps = {
  kind: DocumentKind;
  chosen: ChosenPeople;
  /** `chosen`, with those who follow the applicant filled in. */
  people: People;
  onChange: (changes: Partial<ChosenPeople>) => void;
  /** For a kind that is paid. */
  payout?: Payout;
  onChoosePayout?: () => void;
};

/** One line for someone who files for themselves. Opened, each person says what they decide. */
export function PeoplePanel({ kind, chosen, people, onChange, payout, onChoosePayout }: PeoplePanelProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { myId, nameOf, leading, within } = useNames();
  const { actor, members, departmentOf, isReady } = useDirectory({});
  const [isOpened, setOpened] = useState(useLocalSearchParams().people === 'open');
  const [picking, setPicking] = useState<PersonField>();
  const [effects, setEffects] = useState<Effect[]>([]);

  const payoutText = payout && (
    <Text variant="secondary" tone={payout.refusal ? 'warning' : 'muted'}>
      {payout.text}
    </Text>
  );

  if (!isOpened && PERSON_FIELDS[kind].every((field) => people[field] === myId)) {
    return (
      <Row
        position="only"
        leading={<Avatar id={myId} name={nameOf(myId)} />}
        title={t('people.forYou')}
        subtitle={payoutText}
        trailing={<TextLink label={t('common.change')} onPress={() => setOpened(true)} className="px-2" />}
      />
    );
  }

  function choose(field: PersonField, userId: string | null) {
    const change = changePerson(kind, chosen, field, userId);
    setOpened(true);
    setEffects(change.effects);
    onChange(change.changes);
  }

  const alone = { filedById: myId, applicantId: myId, chargeToId: myId, payeeId: myId };
  const mayBe = (field: PersonField) => (member: Member) =>
    !refusalOfPeople(actor, { ...alone, [field]: member.userId }, kind);
  const mayChange = (field: PersonField) => field !== 'applicantId' || people.filedById === myId;
  const needsDelegation = ({ userId }: Member) =>
    refusalOfFilingFor(actor, userId, 'applicantId')?.code === 'delegation_required';
  const hidesColleagues = picking === 'applicantId' && members.some(needsDelegation);
  const refusal = isReady && refusalOfPeople(actor, people, kind);

  return (
    <>
      <Panel>
        {PERSON_FIELDS[kind].map((field) => (
          <Row
            key={field}
            leading={<Avatar id={people[field]} name={nameOf(people[field])} />}
            overline={t(`people.${field}.label`)}
            title={
              <Text weight="semibold" numberOfLines={3}>
                {leading(people[field])}
                <Text variant="secondary">
                  {' · '}
                  {chosen[field] ? departmentOf(people[field])?.name : t('people.follows')}
                </Text>
              </Text>
            }
            chevron={mayChange(field)}
            onPress={mayChange(field) ? () => setPicking(field) : undefined}
          />
        ))}
        {payout && (
          <Row
            leading={
              <IconTile name={payout.isCash ? 'banknote' : 'landmark'} tone={payout.refusal ? 'warning' : 'muted'} />
            }
            overline={t('people.payout.label')}
            title={payout.text}
            chevron
            onPress={onChoosePayout}
          />
        )}
      </Panel>
      {refusal && <Banner tone="danger">{errorText(refusal)}</Banner>}
      {effects.length > 0 && (
        <Banner>
          {effects.map(({ what, personId }) => t(`people.effects.${what}`, { name: within(personId) })).join(' ')}
        </Banner>
      )}
      {picking && (
        <MemberPicker
          open
          onClose={() => setPicking(undefined)}
          title={t(`people.${picking}.question`)}
          subtitle={t(hidesColleagues ? 'people.delegatesOnly' : `people.${picking}.decides`)}
          filter={mayBe(picking)}
          value={people[picking]}
          onChange={(userId) => choose(picking, userId)}
          action={
            picking !== 'applicantId' && chosen[picking]
              ? { label: t('people.follow'), onPress: () => choose(picking, null) }
              : undefined
          }
        />
      )}
    </>
  );
}
