// USD→CNY is 7.20 on any date: each day of the last year has it, and earlier ones fall back on the first.

/** @param {number} daysAgo */
const dayOf = (daysAgo) => new Date(Date.now() - daysAgo * 86_400_000).toISOString().slice(0, 10);

export default () => async () => {
  const dates = ['2000-01-01', ...Array.from({ length: 367 }, (_, index) => dayOf(index - 1))];
  return dates.map((date) => ({ from: 'USD', to: 'CNY', date, rate: '7.20' }));
};
