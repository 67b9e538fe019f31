import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';

type OrderButtonsProps<Item> = { items: Item[]; index: number; name: string; onChange: (items: Item[]) => void };

/** Moves one of an ordered list up, or takes it out. */
export function OrderButtons<Item>({ items, index, name, onChange }: OrderButtonsProps<Item>) {
  const { t } = useTranslation();
  const others = items.filter((_, at) => at !== index);
  const raised = [...others.slice(0, index - 1), ...items.slice(index, index + 1), ...others.slice(index - 1)];
  return (
    <>
      {index > 0 && (
        <IconButton
          icon="chevron-up"
          tone="muted"
          label={t('flows.earlier', { name })}
          onPress={() => onChange(raised)}
        />
      )}
      <IconButton icon="x" tone="muted" label={t('flows.remove', { name })} onPress={() => onChange(others)} />
    </>
  );
}
