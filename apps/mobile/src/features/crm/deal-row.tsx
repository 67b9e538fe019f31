import type { ReportLine } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Badge, IconTile, Money, Row, type RowPosition, SubtitleLine } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';

type DealRowProps = { line: ReportLine; deal: NonNullable<ReportLine['deal']>; position: RowPosition };

export function DealRow({ line, deal, position }: DealRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { homeCurrency } = useCompany();
  const owner = useDirectory().nameOf(line.chargeToId) || deal.owner;
  const original = format.money(deal.amount, deal.currency);
  return (
    <Row
      position={position}
      leading={<IconTile name="briefcase" tone={deal.hasRate ? 'accent' : 'warning'} />}
      title={line.title || t('crm.deal')}
      subtitle={
        <>
          <SubtitleLine parts={compact([deal.account])} />
          <SubtitleLine parts={compact([owner, format.shortDate(line.date)])} />
        </>
      }
      value={deal.hasRate ? <Money amount={line.amount} /> : original}
      badge={
        deal.hasRate ? deal.currency !== homeCurrency && original : <Badge tone="warning" label={t('crm.noRate')} />
      }
    />
  );
}
