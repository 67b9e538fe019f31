import { currentSteps, type DocumentBase, isPayable, type Step, type TimelineEntry } from '@defray/core';
import { compact, upperFirst } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Icon, type IconName, Panel, SOFT_GROUND, Text, type Tone } from '@/components/ui';
import { Reassign } from '@/features/flows/reassign';
import { useFormat } from '@/lib/format';
import { useNames } from '../use-names';
import { useEventText } from './use-event-text';

type Mark = { icon: IconName; tone: Tone };

const DONE: Mark = { icon: 'check', tone: 'accent' };
const REFUSED: Mark = { icon: 'x', tone: 'danger' };
const WAITING: Mark = { icon: 'clock', tone: 'info' };
const LATER: Mark = { icon: 'circle-dashed', tone: 'muted' };

const MARKS: Record<TimelineEntry['type'], Mark> = {
  submitted: DONE,
  confirmed: DONE,
  approved: DONE,
  amended: { icon: 'pencil-line', tone: 'info' },
  supplemented: { icon: 'paperclip', tone: 'info' },
  lowered: { icon: 'pencil-line', tone: 'warning' },
  struck: { icon: 'x', tone: 'warning' },
  reassigned: { icon: 'route', tone: 'muted' },
  stand_in_added: { icon: 'route', tone: 'muted' },
  paid: { icon: 'banknote', tone: 'accent' },
  reversed: { icon: 'undo-2', tone: 'warning' },
  transfer_refused: { icon: 'undo-2', tone: 'warning' },
  settlement_reversed: { icon: 'undo-2', tone: 'warning' },
  account_switched: { icon: 'landmark', tone: 'info' },
  imported: { icon: 'file-up', tone: 'muted' },
  offset: DONE,
  repaid: DONE,
  written_off: { icon: 'x', tone: 'muted' },
  rejected: REFUSED,
  objected: REFUSED,
  sent_back: REFUSED,
  withdrawn: { icon: 'undo-2', tone: 'warning' },
  discarded: { icon: 'trash', tone: 'muted' },
  cancelled: { icon: 'x', tone: 'muted' },
  finished: DONE,
  rerouted: { icon: 'route', tone: 'muted' },
};

/** What has happened in every round, then what is still to come in this one. */
export function Timeline({ document }: { document: DocumentBase }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { leading, within, takers } = useNames();
  const { deedOf, changesOf } = useEventText();
  const { timeline, status, waitingOn, waitingRole } = document;

  const running = status === 'submitted' || status === 'in_approval';
  const ahead = running ? document.steps.filter(({ decision }) => decision === 'pending') : [];
  const current = currentSteps(document);
  const age = format.age(timeline.at(-1)?.at ?? document.updatedAt);
  const turn = (now: boolean) => (now ? { ...WAITING, when: t('documents.timeline.waiting', { age }) } : LATER);
  const taskOf = ({ kind, basis, personId, approverIds }: Step) =>
    kind === 'confirm' && personId && !approverIds.includes(personId)
      ? t('documents.timeline.inPlaceOf', { name: within(personId) })
      : t(`documents.timeline.basis.${basis}`);

  return (
    <Panel padded role="list" aria-label={t('documents.timeline.title')}>
      {timeline.map((event, index) => (
        <Fragment key={event.id}>
          {document.round > 1 && event.round !== timeline[index - 1]?.round && (
            <Text role="listitem" variant="caption" weight="semibold">
              {t('documents.timeline.round', { round: event.round })}
            </Text>
          )}
          <Entry
            {...MARKS[event.type]}
            title={deedOf(event)}
            when={format.moment(event.at)}
            notes={[
              ...changesOf(event),
              event.comment && t('documents.quote', { comment: event.comment }),
              event.own && t('documents.timeline.own'),
            ]}
          />
        </Fragment>
      ))}
      {ahead.map((step) => (
        <Entry
          key={`step ${step.order}`}
          {...turn(current.includes(step))}
          title={upperFirst(takers(step.approverId ? [step.approverId] : step.approverIds, step.pool))}
          notes={[
            taskOf(step),
            ...step.standIns.map(({ userId, forId }) =>
              t('documents.timeline.standIn', { standIn: leading(userId), away: within(forId) }),
            ),
          ]}
        >
          {step.kind === 'approve' && document.actions.includes('reassign') && (
            <Reassign document={document} step={step} />
          )}
        </Entry>
      ))}
      {isPayable(document.kind) && (running || status === 'approved') && (
        <Entry
          {...turn(!running)}
          title={upperFirst(running ? takers([], 'cashier') : takers(waitingOn, waitingRole))}
          notes={[t('documents.payment.to', { name: within(document.payeeId) })]}
        />
      )}
    </Panel>
  );
}

type EntryProps = Mark & { title: string; when?: string; notes: (string | false | undefined)[]; children?: ReactNode };

function Entry({ icon, tone, title, when, notes, children }: EntryProps) {
  return (
    <View role="listitem" className="flex-row gap-2.5">
      <View className={cn('size-7 items-center justify-center rounded-full', icon !== LATER.icon && SOFT_GROUND[tone])}>
        <Icon name={icon} tone={tone} size={15} />
      </View>
      <View className="flex-1 pt-1">
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          <Text weight="semibold" className="min-w-0 shrink grow basis-[8rem]">
            {title}
          </Text>
          {when ? (
            <Text variant="secondary" className="shrink">
              {when}
            </Text>
          ) : null}
        </View>
        {compact(notes).map((note, index) => (
          <Text key={index} variant="secondary">
            {note}
          </Text>
        ))}
        {children}
      </View>
    </View>
  );
}
