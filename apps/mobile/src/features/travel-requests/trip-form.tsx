import {
  getUnspentEstimate,
  refusalOfPeople,
  refusalOfTrip,
  resolvePeople,
  toMinor,
  TRIP_LIMITS,
  type Refusal,
} from '@defray/core';
import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, View } from 'react-native';
import { useTargetNames } from '@/features/allocation/use-target-names';
import { DraftBudgets } from '@/features/budgets/draft-budgets';
import { DraftScreen } from '@/features/documents/drafts/draft-screen';
import { DraftTextField } from '@/features/documents/drafts/draft-text-field';
import { Fault, useFieldFault } from '@/features/documents/drafts/use-field-fault';
import { useSubmitDraft } from '@/features/documents/drafts/use-submit-draft';
import { PeoplePanel } from '@/features/documents/people/people-panel';
import { PeopleSentence } from '@/features/documents/people/people-sentence';
import { RoutePreview } from '@/features/documents/people/route-preview';
import { MemberField } from '@/features/members/member-picker';
import { useDirectory } from '@/features/members/use-directory';
import { useCompany } from '@/lib/session';
import type { DraftPeople } from '@/lib/sync';
import { CostTargets, OtherCosts } from './cost-fields';
import { ItineraryFields } from './itinerary-fields';
import type { TripDraft } from './use-trip-draft';
import { useUsualOrigin } from './use-usual-origin';

export function TripForm({ draft, title }: { draft: TripDraft; title: string }) {
  const { id, fields, amount, document, update } = draft;
  const { t } = useTranslation();
  const { actor, directory, isReady } = useDirectory();
  const { homeCurrency } = useCompany();
  const usualOrigin = useUsualOrigin();
  const getTargetNames = useTargetNames();
  const submission = useSubmitDraft(id);
  const [unreadCosts, setUnreadCosts] = useState<Refusal>();
  const people = resolvePeople(document?.filedById ?? actor.userId, fields);
  const charge = {
    departmentId: fields.deptId ?? directory.members.get(people.chargeToId)?.departmentId ?? null,
    projectId: fields.projectId,
    expenseDate: fields.start ?? actor.today,
    amount: getUnspentEstimate(toMinor(amount, homeCurrency), toMinor(document?.actual ?? '0', homeCurrency)),
  };

  const refusal = isReady
    ? (refusalOfPeople(actor, people, 'travel_request') ?? refusalOfTrip(fields, directory) ?? unreadCosts)
    : undefined;
  const { reset } = submission;
  useEffect(reset, [reset, refusal?.code, refusal?.field]);

  function submit() {
    if (!refusal) usualOrigin.remember(fields.legs[0]?.from ?? '');
    submission.submit({ refusal, recordIds: [], seen: { amount, people, last4: undefined } });
  }

  function changePeople(changes: Partial<DraftPeople>) {
    const travelsAlone = isEqual(fields.travellerIds, [fields.applicantId]);
    update({ ...changes, ...(travelsAlone && { travellerIds: [changes.applicantId ?? fields.applicantId] }) });
  }

  return (
    <DraftScreen draft={draft} title={title} caption={t('trips.estimate')} submission={submission} onSubmit={submit}>
      <Fault value={submission.refusal}>
        <PeoplePanel kind="travel_request" chosen={fields} people={people} onChange={changePeople} />
        <Purpose draft={draft} />
        <ItineraryFields draft={draft} />
        <Travellers draft={draft} />
        <CostTargets draft={draft} chargeToId={people.chargeToId} />
        <OtherCosts draft={draft} onRefusal={setUnreadCosts} />
        <DraftBudgets charges={[charge]} />
        <PeopleSentence
          people={people}
          targets={getTargetNames({ deptId: charge.departmentId, projectId: charge.projectId })}
        />
        <RoutePreview kind="travel_request" people={people} amount={amount} departmentIds={[fields.deptId]} />
      </Fault>
    </DraftScreen>
  );
}

function Purpose({ draft: { fields, update } }: { draft: TripDraft }) {
  const { t } = useTranslation();
  return (
    <DraftTextField
      {...useFieldFault<TextInput>('purpose')}
      label={t('trips.purpose')}
      placeholder={t('trips.purposeHint')}
      maxLength={TRIP_LIMITS.purpose}
      value={fields.purpose}
      onChangeText={(purpose) => update({ purpose })}
    />
  );
}

function Travellers({ draft: { fields, update } }: { draft: TripDraft }) {
  const { t } = useTranslation();
  return (
    <MemberField
      {...useFieldFault<View>('travellerIds')}
      multiple
      label={t('trips.travellers')}
      value={fields.travellerIds}
      onChange={(ids) =>
        update({ travellerIds: ids.length > 0 ? ids.slice(0, TRIP_LIMITS.travellers) : [fields.applicantId] })
      }
    />
  );
}
