import { range } from 'es-toolkit';
import { FOUNDED, type Scene } from '../demo';

const LATEST = { USD: 7.2, EUR: 7.84 };

/** The accountant enters each week's rates. */
export const rates: Scene = (demo) => {
  for (const daysAgo of range(2, FOUNDED, 7)) {
    const drift = 1 + Math.sin((daysAgo - 2) / 30) / 80;
    for (const [from, rate] of Object.entries(LATEST))
      demo.at(daysAgo, () => demo.people.accountant.saveRate({ body: { from, rate: (rate * drift).toFixed(4) } }));
  }
};
