import { useTranslation } from 'react-i18next';
import { IconButton } from './ui';

const STEPS = { up: -1, down: 1 };

type MoveButtonsProps<Item> = { name: string; items: Item[]; index: number; onChange: (items: Item[]) => void };

/** Moves one row of a list a place up or down. */
export function MoveButtons<Item>({ name, items, index, onChange }: MoveButtonsProps<Item>) {
  const { t } = useTranslation();

  function moveTo(place: number) {
    const moved = [...items];
    moved.splice(place, 0, ...moved.splice(index, 1));
    onChange(moved);
  }

  return (['up', 'down'] as const).map((way) => (
    <IconButton
      key={way}
      icon={`chevron-${way}`}
      label={t(`chart.order.${way}`, { name })}
      disabled={!items[index + STEPS[way]]}
      onPress={() => moveTo(index + STEPS[way])}
    />
  ));
}
