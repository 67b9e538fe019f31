import { BOOKKEEPERS, hasAnyRole, TABLE_FORMATS, type Language, type Report } from '@defray/core';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, type IconName, IconTile, Panel, Row, SectionHeader, Sheet } from '@/components/ui';
import { useTableDownload } from '@/features/imports/use-table-download';
import { client } from '@/lib/api';
import { usePrint } from '@/lib/print';
import { useCompany } from '@/lib/session';
import { fileNameOf, useReportPrintout } from './use-report-printout';
import type { ReportView } from './use-report-view';

/** Without a `report` it offers only the lines. */
export function ExportChip({ view, report }: { view: ReportView; report?: Report }) {
  const { t, i18n } = useTranslation();
  const { roles } = useCompany();
  const [open, setOpen] = useState(false);
  const [running, setRunning] = useState<string>();
  const download = useTableDownload();
  const print = usePrint();
  const printoutOf = useReportPrintout(view);
  const language = i18n.language as Language;
  const ending = { onSuccess: () => setOpen(false), onSettled: () => setRunning(undefined) };

  const choice = (icon: IconName, title: string, start: () => void, subtitle?: string) => (
    <Row
      key={title}
      leading={<IconTile name={icon} tone="muted" />}
      title={title}
      subtitle={subtitle}
      badge={running === title ? t('reports.export.working') : undefined}
      disabled={running !== undefined}
      onPress={() => {
        setRunning(title);
        start();
      }}
    />
  );

  const tables = (content: 'rows' | 'lines') =>
    TABLE_FORMATS.map((format) => {
      const query = { ...view.query, ...pick(view.chosen, ['row', 'stage', 'side']), content, format, language };
      const name = content === 'rows' ? fileNameOf(view) : t('reports.export.linesOf', { name: fileNameOf(view) });
      const start = () => download.mutate({ name, format, load: () => client.exportReport({ query }) }, ending);
      return content === 'rows'
        ? choice('download', t(`reports.export.${format}`), start)
        : choice('list', t(`reports.export.linesAs.${format}`), start);
    });

  function archive() {
    const load = () => client.downloadArchive({ query: { ...view.period.current, language } });
    download.mutate({ name: `${t('reports.export.archive')} ${view.periodName}`, format: 'zip', load }, ending);
  }

  return (
    <>
      <Chip icon="share" label={t('reports.export.title')} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('reports.export.title')}
        subtitle={`${view.text.title} · ${view.periodName}`}
      >
        {report && (
          <>
            <Panel>
              {choice(
                'printer',
                t('reports.export.pdf'),
                () => print.mutate(() => printoutOf(report), ending),
                t('reports.export.pdfHint'),
              )}
              {tables('rows')}
            </Panel>
            <SectionHeader title={t('reports.export.lines')} />
          </>
        )}
        <Panel>{tables('lines')}</Panel>
        {report && !view.kind.against && hasAnyRole(roles, BOOKKEEPERS) && (
          <Panel>{choice('archive', t('reports.export.archive'), archive, t('reports.export.archiveHint'))}</Panel>
        )}
      </Sheet>
    </>
  );
}
