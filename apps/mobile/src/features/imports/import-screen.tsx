import type { ImportKind, Role } from '@defray/core';
import type { Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, goBack, Note, Screen, Segmented, SkeletonRows, toast } from '@/components/ui';
import { RoleGate } from '@/features/settings/role-gate';
import { isPassing, useErrorText } from '@/lib/api';
import { ColumnMatch } from './column-match';
import { ImportStart } from './import-start';
import { PreviewRows } from './preview-rows';
import { useImport } from './use-import';

type ImportScreenProps = {
  kind: ImportKind;
  title: string;
  /** A sentence on what the file should hold. */
  intro: string;
  back: Href;
  roles: readonly Role[];
};

export function ImportScreen(props: ImportScreenProps) {
  return (
    <RoleGate title={props.title} roles={props.roles}>
      <Import {...props} />
    </RoleGate>
  );
}

function Import({ kind, title, intro, back }: ImportScreenProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { fileName, preview, choices, failure, isApplying, pick, choose, apply } = useImport(kind);
  const [chosenTab, setTab] = useState<'rows' | 'columns'>('rows');
  const frame = { title, back, subtitle: fileName };
  const failed = failure && <Banner tone="danger">{errorText(failure)}</Banner>;
  const pickButton = (
    <Button
      icon="file-up"
      label={t(fileName ? 'imports.pickAnother' : 'imports.pick')}
      onPress={pick}
      className="flex-1"
    />
  );

  if (!preview.data) {
    const retry = { label: t('common.retry'), onPress: preview.refetch };
    return (
      <Screen {...frame} toolbar={failed} footer={pickButton}>
        {!fileName && <ImportStart kind={kind} intro={intro} />}
        {preview.isFetching && <SkeletonRows />}
        {preview.error && (
          <EmptyState
            icon="circle-alert"
            tone="danger"
            title={t('imports.unread')}
            message={errorText(preview.error)}
            action={isPassing(preview.error) ? retry : undefined}
          />
        )}
      </Screen>
    );
  }

  const { counts, columns } = preview.data;
  const isUnmatched = columns.some(({ required, source }) => required && source === null);
  const tab = isUnmatched ? 'columns' : chosenTab;
  const faults = counts.error + counts.conflict;
  const count = counts.new + counts.changed + counts.removed;

  function finish() {
    toast(t('imports.done', { count }));
    goBack(back);
  }

  return (
    <Screen
      {...frame}
      scroll={tab === 'columns'}
      toolbar={
        <>
          {isUnmatched ? (
            <Banner tone="warning">{t('imports.unmatched')}</Banner>
          ) : (
            <Segmented
              label={t('imports.preview')}
              options={[
                { value: 'rows', label: t('imports.preview') },
                {
                  value: 'columns',
                  label: t('imports.columns'),
                  count: columns.filter(({ source }) => source !== null).length,
                },
              ]}
              value={tab}
              onChange={setTab}
            />
          )}
          {failed}
          {preview.error && (
            <Banner tone="danger" action={{ label: t('common.retry'), onPress: preview.refetch }}>
              {errorText(preview.error)}
            </Banner>
          )}
        </>
      }
      footer={
        faults > 0 || count === 0 ? (
          pickButton
        ) : (
          <>
            <Button variant="secondary" label={t('imports.otherFile')} onPress={pick} />
            <Button
              label={t('imports.apply', { count })}
              loading={isApplying || preview.isFetching}
              onPress={() => apply(finish)}
              className="flex-1"
            />
          </>
        )
      }
    >
      {tab === 'columns' ? (
        <>
          <ColumnMatch preview={preview.data} onMatch={(key, source) => choose({ sources: { [key]: source } })} />
          <Note>{t('imports.leftOutHint')}</Note>
        </>
      ) : (
        <PreviewRows
          preview={preview.data}
          choices={choices}
          onChoose={choose}
          notice={
            faults > 0 ? (
              <Banner tone="danger">{t('imports.faults', { count: faults })}</Banner>
            ) : (
              <Banner tone="accent">{t(count > 0 ? 'imports.ready' : 'imports.nothingNew')}</Banner>
            )
          }
        />
      )}
    </Screen>
  );
}
