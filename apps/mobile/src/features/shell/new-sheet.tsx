import { useTranslation } from 'react-i18next';
import { Menu, type MenuEntry } from '@/components/menu';
import { Sheet } from '@/components/ui';

const ENTRIES: MenuEntry[] = [
  { href: '/expenses/new', icon: 'camera', tone: 'warning', title: 'shell.new.expense', hint: 'shell.new.expenseHint' },
  { href: '/claims/new', icon: 'receipt-text', tone: 'accent', title: 'shell.new.claim', hint: 'shell.new.claimHint' },
  {
    href: '/travel-requests/new',
    icon: 'plane',
    tone: 'info',
    title: 'documents.kinds.travel_request',
    hint: 'trips.newHint',
  },
  {
    href: '/advances/new',
    icon: 'hand-coins',
    tone: 'violet',
    title: 'documents.kinds.advance',
    hint: 'advances.newHint',
  },
];

export function NewSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={t('shell.new.title')}>
      <Menu entries={ENTRIES} onLeave={onClose} />
    </Sheet>
  );
}
