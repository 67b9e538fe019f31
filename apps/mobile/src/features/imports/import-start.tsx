import { MAX_IMPORT_ROWS, TABLE_FORMATS, type ImportKind } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconTile, Note, Panel, Row, TextLink } from '@/components/ui';
import { client } from '@/lib/api';
import { useLanguage } from '@/lib/preferences';
import { useTableDownload } from './use-table-download';

const DOWNLOADS = [
  { name: 'template', route: 'downloadImportTemplate', icon: 'file-text' },
  { name: 'export', route: 'exportTable', icon: 'download' },
] as const;

export function ImportStart({ kind, intro }: { kind: ImportKind; intro: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const download = useTableDownload();
  return (
    <>
      <EmptyState icon="file-up" title={t('imports.start')} message={intro} />
      <Panel>
        {DOWNLOADS.map(({ name, route, icon }) => (
          <Row
            key={name}
            leading={<IconTile name={icon} tone="info" />}
            title={t(`imports.${name}`)}
            subtitle={t(`imports.${name}Hint`)}
            trailing={TABLE_FORMATS.map((format) => (
              <TextLink
                key={format}
                label={format.toUpperCase()}
                className="items-center px-1.5"
                onPress={() =>
                  download.mutate({
                    name: `${kind}-${name}`,
                    format,
                    load: () => client[route]({ query: { kind, language, format } }),
                  })
                }
              />
            ))}
          />
        ))}
      </Panel>
      <Note>{t('imports.promise', { limit: MAX_IMPORT_ROWS })}</Note>
    </>
  );
}
