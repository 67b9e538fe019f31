import { type DocumentKind, mayBeChosen, type People, refusalOfChoice } from '@defray/core';
import { useEffect } from 'react';
import { useDirectory } from '@/features/members/use-directory';
import { rememberChoices, usePreferences } from '@/lib/preferences';
import { useAll } from '@/lib/query';
import { useCompany } from '@/lib/session';

/** Whom the user sends a document to in a flexible flow: their last choice, less those who cannot take this one. */
export function useApproverChoice() {
  const { id: companyId } = useCompany();
  const { actor, directory } = useDirectory();
  const flows = useAll('listFlows').data;
  const recent = usePreferences((preferences) => preferences.recent);

  return (kind: DocumentKind, people: People) => {
    const list = `approvers ${companyId} ${actor.userId} ${kind}`;
    const flow = flows?.find(({ docType }) => docType === kind);
    const parties = { ...people, submittedById: actor.userId };
    const isEligible = (userId: string) => mayBeChosen(userId, parties, directory);
    const approverIds =
      flow?.mode === 'flexible' ? (recent[list] ?? flow.lastApproverIds).filter(isEligible) : undefined;
    return {
      flow,
      isEligible,
      approverIds,
      refusal: approverIds && refusalOfChoice(approverIds, parties, directory),
      choose: (chosen: string[]) => rememberChoices(list, chosen),
    };
  };
}

/** Takes back a complaint about the approvers as soon as the user picks anew. */
export function useChoiceFault(fault: { field?: string } | undefined, clear: () => void) {
  const isAboutChoice = fault?.field === 'approverIds';
  useEffect(() => (isAboutChoice ? usePreferences.subscribe(clear) : undefined), [isAboutChoice, clear]);
}
