import { MAX_FLOW_STEPS } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MoveButtons } from '@/components/move-buttons';
import { Avatar, IconButton, IconTile, Panel, Row, SectionHeader } from '@/components/ui';
import { MemberPicker } from '@/features/members/member-picker';
import { useDirectory } from '@/features/members/use-directory';

type ApproverChoiceProps = {
  approverIds: string[];
  isEligible: (userId: string) => boolean;
  choose: (approverIds: string[]) => void;
};

export function ApproverChoice({ approverIds, isEligible, choose }: ApproverChoiceProps) {
  const { t } = useTranslation();
  const { members, nameOf } = useDirectory();
  const [isPicking, setPicking] = useState(false);
  const isLeft = ({ userId }: { userId: string }) => isEligible(userId) && !approverIds.includes(userId);

  return (
    <>
      <SectionHeader title={t('flows.choice.title')} />
      <Panel>
        {approverIds.map((userId, index) => (
          <Row
            key={userId}
            leading={<Avatar id={userId} name={nameOf(userId)} />}
            overline={t('flows.step', { order: index + 1 })}
            title={nameOf(userId)}
            trailing={
              <>
                {approverIds.length > 1 && (
                  <MoveButtons items={approverIds} index={index} name={nameOf(userId)} onChange={choose} />
                )}
                <IconButton
                  icon="x"
                  tone="muted"
                  label={t('flows.remove', { name: nameOf(userId) })}
                  onPress={() => choose(approverIds.filter((other) => other !== userId))}
                />
              </>
            }
          />
        ))}
        {approverIds.length < MAX_FLOW_STEPS && members.some(isLeft) && (
          <Row
            leading={<IconTile name="user-plus" tone="muted" />}
            title={t('flows.choice.add')}
            subtitle={approverIds.length === 0 && t('flows.choice.hint')}
            onPress={() => setPicking(true)}
          />
        )}
      </Panel>
      <MemberPicker
        open={isPicking}
        onClose={() => setPicking(false)}
        title={t('flows.choice.add')}
        filter={isLeft}
        value={null}
        onChange={(userId) => choose([...approverIds, userId])}
      />
    </>
  );
}
