import { vi } from 'vitest';

export const eventually = (check) => vi.waitFor(check, { timeout: 15_000 });

export const pushesOf = ({ events }) => events.filter(({ type }) => type === 'push');
