import { MAX_CLAIM_LINES } from '@defray/core';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUsualPayMethod } from '@/features/documents/people/use-usual-pay-method';
import { useUnfiledLines } from '@/features/lines/use-lines';
import { newId } from '@/lib/ids';
import { useMe } from '@/lib/session';
import { ClaimEditor } from './claim-screen';
import { useClaimDraft } from './use-claim-draft';

export function NewClaimScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const navigation = useNavigation<{ setParams(params: { draft: string }): void }>();
  const params = useLocalSearchParams<{ lines?: string; applicantId?: string; draft?: string }>();
  const [id] = useState(() => params.draft ?? newId());

  const unfiled = useUnfiledLines().lines;
  const offered = params.lines === 'all' ? unfiled : [];
  // A delegate with no expenses of their own means those of the person they file for.
  const applicantId =
    params.applicantId ?? (offered.find(({ ownerId }) => ownerId === me.id) ?? offered[0])?.ownerId ?? me.id;
  const start = {
    title: '',
    applicantId,
    chargeToId: null,
    payeeId: null,
    payMethod: useUsualPayMethod(applicantId).payMethod,
    payeeAccount: null,
    lineIds: offered
      .filter(({ ownerId }) => ownerId === applicantId)
      .slice(0, MAX_CLAIM_LINES)
      .map((line) => line.id),
  };
  const draft = useClaimDraft(id, params.draft ? undefined : start);

  // From its first change the address names the draft, so that a reload finds it.
  const isSaved = draft.record !== undefined;
  useEffect(() => {
    if (isSaved) navigation.setParams({ draft: id });
  }, [isSaved, id, navigation]);

  const dropIfEmpty = useEffectEvent(() => {
    const left = draft.readStored();
    const names = left && (left.applicantId !== applicantId || left.chargeToId || left.payeeId);
    if (left && !names && !left.title && left.lineIds.length === 0 && !draft.document?.round) draft.remove();
  });
  useEffect(() => () => dropIfEmpty(), []);

  return <ClaimEditor draft={draft} title={t('claims.newTitle')} />;
}
