import type { Firm } from '../firm';

export const FOREIGN_CURRENCIES = ['USD', 'EUR'];

/** Few enough to collide, and spelled in several ways. */
export const invoiceNo = ({ dice }: Firm) =>
  dice.maybe(20, () => `${dice.pick(['INV-', 'inv ', 'ＩＮＶ'])}${dice.between(1, 25)}`);

/** Offsets against some of a payee's advances: for the model, and as a request `asked` for them. */
export function offsetsFor(firm: Firm, payeeId: string) {
  const { dice } = firm;
  const held = firm
    .documents(['paid'], 'advance')
    .filter(({ applicantId }) => applicantId === payeeId || dice.chance(2));
  const chosen = dice.some(dice.chance(85) ? held : [], 3).map(({ id, applicantId, outstanding, reserved }) => {
    const all = dice.chance(8) ? outstanding + dice.between(0, 1) : Math.max(outstanding - reserved, 1);
    const amount = dice.chance(50) ? all : dice.between(1, all);
    return { advanceId: id, amount, isCovered: applicantId === payeeId && amount <= outstanding - reserved };
  });
  return {
    offsets: chosen.map(({ advanceId, amount }) => ({ advanceId, amount })),
    asked: chosen.map(({ advanceId, amount }) => ({ advanceId, amount: firm.home(amount) })),
    areCovered: chosen.every(({ isCovered }) => isCovered),
  };
}
