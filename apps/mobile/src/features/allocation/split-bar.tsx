import type { Allocation } from '@defray/core';
import { StackedBar, type Tone } from '@/components/ui';

const TONES: Tone[] = ['info', 'violet', 'accent', 'muted'];

export const toneAt = (index: number) => TONES[index % TONES.length] ?? 'info';

export function SplitBar({ entries, total }: { entries: readonly Allocation[]; total: string }) {
  const parts = entries.map(({ amount }, index) => ({ size: Math.abs(Number(amount)), tone: toneAt(index) }));
  return <StackedBar parts={parts} whole={Math.abs(Number(total))} />;
}
