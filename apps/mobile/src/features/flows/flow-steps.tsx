import { type FlowStep, MAX_FLOW_STEPS } from '@defray/core';
import { compact, upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MoveButtons } from '@/components/move-buttons';
import { Avatar, IconTile, Note, Panel, Row, SectionHeader } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { StepSheet } from './step-sheet';

const ICONS = { leader: 'user-check', cost_owners: 'building', role: 'users' } as const;

export function useStepText() {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useDirectory();
  return {
    title(step: FlowStep) {
      if (step.by === 'role') return upperFirst(t(`documents.anyOf.${step.role}`));
      return step.by === 'member' ? nameOf(step.userId) : t(`flows.by.${step.by}.label`);
    },
    threshold: ({ above }: FlowStep) => above && t('flows.above', { amount: format.shortMoney(above) }),
  };
}

export function FlowSteps({ steps, onChange }: { steps: FlowStep[]; onChange: (steps: FlowStep[]) => void }) {
  const { t } = useTranslation();
  const { title: titleOf, threshold } = useStepText();
  const { memberOf, nameOf } = useDirectory();
  const [openAt, setOpenAt] = useState<number>();
  const arrange = (arranged: FlowStep[]) => onChange(arranged.map((step, index) => ({ ...step, order: index + 1 })));

  return (
    <>
      <SectionHeader title={t('flows.steps')} />
      <Panel>
        {steps.map((step, index) => (
          <Row
            key={step.order}
            leading={
              step.by === 'member' ? (
                <Avatar id={step.userId} name={nameOf(step.userId)} />
              ) : (
                <IconTile name={ICONS[step.by]} />
              )
            }
            title={titleOf(step)}
            subtitle={compact([
              t('flows.step', { order: step.order }),
              threshold(step),
              step.by === 'member' && memberOf(step.userId)?.status === 'left' && t('members.left'),
            ]).join(' · ')}
            onPress={() => setOpenAt(index)}
            trailing={
              steps.length > 1 && <MoveButtons items={steps} index={index} name={titleOf(step)} onChange={arrange} />
            }
          />
        ))}
        {steps.length < MAX_FLOW_STEPS && (
          <Row
            leading={<IconTile name="plus" tone="muted" />}
            title={t('flows.add')}
            onPress={() => setOpenAt(steps.length)}
          />
        )}
      </Panel>
      {steps.every(({ above }) => above) && <Note>{t('flows.fallback')}</Note>}
      {openAt !== undefined && (
        <StepSheet
          order={openAt + 1}
          step={steps[openAt]}
          onDone={(step) => arrange([...steps.slice(0, openAt), step, ...steps.slice(openAt + 1)])}
          onRemove={() => arrange(steps.filter((_, index) => index !== openAt))}
          onClose={() => setOpenAt(undefined)}
        />
      )}
    </>
  );
}
