import { type ApprovalFlow, mayBeChosen, planRound, resolvePeople, type Step } from '@defray/core';
import { compact, uniqBy, upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, IconTile, Panel, Row, SectionHeader, TextField } from '@/components/ui';
import { MemberField } from '@/features/members/member-picker';
import { useDirectory } from '@/features/members/use-directory';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import { readAmount } from '@/lib/typed-amount';

const MOST_NAMES = 4;

/** The route that a flow gives as it stands on the screen, by the rules that the server routes with. */
export function TryIt({ flow }: { flow: ApprovalFlow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const { homeCurrency } = useCompany();
  const { actor, directory, members, nameOf, isReady } = useDirectory();
  const [chosen, setChosen] = useState<{ applicantId?: string; chargeToId?: string }>({});
  const [typed, setTyped] = useState('1000');
  if (!isReady) return null;

  // An admin's own route is the least typical one.
  const plainEmployee = members.find(({ userId }) => directory.rolesOf(userId).length === 1);
  const userId = chosen.applicantId ?? plainEmployee?.userId ?? actor.userId;
  const people = resolvePeople(userId, chosen);
  const { amount = '0', refusal } = readAmount(typed, homeCurrency);
  const submission = { ...people, kind: flow.docType, round: 1, total: amount, accountTypedById: null };
  const approvals = planRound({ ...actor, userId }, submission, flow).filter(({ kind }) => kind === 'approve');
  const choices = members
    .map((member) => member.userId)
    .filter((id) => flow.mode === 'flexible' && mayBeChosen(id, { ...people, submittedById: userId }, directory));

  const anyOf = (userIds: string[]) =>
    userIds.length > MOST_NAMES
      ? t('documents.andOthers', { name: nameOf(userIds[0]), count: userIds.length - 1 })
      : userIds.map(nameOf).join(t('people.route.or'));
  const reasonOf = ({ basis, pool, own, standIns }: Step) =>
    compact([
      basis === 'role' && pool ? upperFirst(t(`documents.anyOf.${pool}`)) : t(`documents.timeline.basis.${basis}`),
      ...standIns.map((each) =>
        t('documents.timeline.standIn', { standIn: nameOf(each.userId), away: nameOf(each.forId) }),
      ),
      own && t('documents.timeline.own'),
    ]).join(' · ');

  return (
    <>
      <SectionHeader title={t('flows.try.title')} />
      <View className="flex-row flex-wrap items-start gap-3">
        <MemberField
          label={t('documents.people.applicantId')}
          value={userId}
          onChange={(applicantId) => setChosen({ applicantId })}
          className="min-w-40 flex-1"
        />
        {flow.mode === 'fixed' && flow.steps.some(({ by }) => by === 'cost_owners') && (
          <MemberField
            label={t('documents.people.chargeToId')}
            value={people.chargeToId}
            onChange={(chargeToId) => setChosen({ ...chosen, chargeToId })}
            className="min-w-40 flex-1"
          />
        )}
        {flow.mode === 'fixed' && (
          <TextField
            label={t('flows.try.amount', { currency: homeCurrency })}
            inputMode="decimal"
            value={typed}
            onChangeText={setTyped}
            error={refusal && errorText(refusal)}
            className="min-w-40 flex-1"
          />
        )}
      </View>
      <Panel role="status" aria-label={t('flows.try.route')}>
        {choices.length > 0 ? (
          <Row
            leading={<IconTile name="users" />}
            title={t('flows.try.picks', { name: nameOf(userId) })}
            subtitle={format.list(choices.map(nameOf))}
          />
        ) : (
          // One decision covers the later steps that only the same person could decide.
          uniqBy(approvals, ({ approverId, order }) => approverId ?? order).map((step, index) => (
            <Row
              key={step.order}
              leading={
                step.approverId ? (
                  <Avatar id={step.approverId} name={nameOf(step.approverId)} />
                ) : (
                  <IconTile name="users" />
                )
              }
              title={anyOf(step.approverIds)}
              subtitle={reasonOf(step)}
              badge={t(index === 0 ? 'flows.try.first' : 'flows.try.then')}
            />
          ))
        )}
      </Panel>
    </>
  );
}
