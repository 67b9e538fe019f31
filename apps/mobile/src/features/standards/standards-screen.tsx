import { BOOKKEEPERS, type ExpenseType, type Grade } from '@defray/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Pending } from '@/components/pending';
import { Button, Note, Screen } from '@/components/ui';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { MemberPicker } from '@/features/members/member-picker';
import { useDirectory } from '@/features/members/use-directory';
import { RoleGate } from '@/features/settings/role-gate';
import { useAll } from '@/lib/query';
import { useCompany } from '@/lib/session';
import type { Column } from './columns';
import { GradeSheet } from './grade-sheet';
import { LimitSheet } from './limit-sheet';
import { StandardsTable } from './standards-table';

/** Everyone, each grade, each person with a limit of their own, and last those who are about to get one. */
function useColumns(grades: readonly Grade[], types: readonly ExpenseType[], addedIds: readonly string[]): Column[] {
  const { t } = useTranslation();
  const members = useDirectory({}).members.filter(({ status }) => status === 'active');
  const limited = new Set([...types.flatMap(({ personLimits }) => Object.keys(personLimits)), ...addedIds]);
  return [
    { of: 'everyone', id: '', title: t('standards.everyone'), note: t('standards.byDefault') },
    ...grades.map(({ id, name }): Column => {
      const count = members.filter(({ gradeId }) => gradeId === id).length;
      return { of: 'gradeLimits', id, title: name, note: t('standards.people', { count }) };
    }),
    ...members
      .filter(({ userId }) => limited.has(userId))
      .sort((one, other) => addedIds.indexOf(one.userId) - addedIds.indexOf(other.userId))
      .map(({ userId, displayName, gradeId }): Column => ({
        of: 'personLimits',
        id: userId,
        gradeId,
        title: displayName,
        note: t('standards.personal'),
      })),
  ];
}

export function StandardsScreen() {
  const { t } = useTranslation();
  const isAdmin = useCompany().roles.includes('admin');
  const { activeTypes, isReady } = useExpenseTypes({});
  const { data: grades, error, refetch } = useAll('listGrades');
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const [isPicking, setPicking] = useState(false);
  const [edited, setEdited] = useState<{ grade?: Grade }>();
  const [cell, setCell] = useState<{ column: Column; type: ExpenseType }>();
  const columns = useColumns(grades ?? [], activeTypes, addedIds);
  const scroller = useRef<ScrollView>(null);

  return (
    <RoleGate title={t('standards.title')} roles={BOOKKEEPERS}>
      <Screen
        title={t('standards.title')}
        subtitle={t('standards.subtitle')}
        back="/settings"
        width="full"
        onRefresh={refetch}
        footer={
          <>
            <Button
              variant="secondary"
              label={t('standards.addPerson')}
              onPress={() => setPicking(true)}
              className="flex-1"
            />
            {isAdmin && <Button label={t('standards.addGrade')} onPress={() => setEdited({})} className="flex-1" />}
          </>
        }
      >
        {grades && isReady ? (
          <>
            <Note>{t('standards.how')}</Note>
            <StandardsTable
              types={activeTypes}
              columns={columns}
              onCell={(column, type) => setCell({ column, type })}
              onGrade={isAdmin ? (id) => setEdited({ grade: grades.find((grade) => grade.id === id) }) : undefined}
              scroller={scroller}
              onWiden={() => addedIds.length > 0 && scroller.current?.scrollToEnd({ animated: false })}
            />
          </>
        ) : (
          <Pending error={error} onRetry={refetch} rows={6} />
        )}
        <MemberPicker
          open={isPicking}
          onClose={() => setPicking(false)}
          title={t('standards.addPerson')}
          subtitle={t('standards.addPersonHint')}
          value={null}
          onChange={(userId) => setAddedIds([...addedIds, userId])}
        />
        {edited && <GradeSheet {...edited} onClose={() => setEdited(undefined)} />}
        {cell && <LimitSheet {...cell} onClose={() => setCell(undefined)} />}
      </Screen>
    </RoleGate>
  );
}
