import type { Soak } from './soak';

export const SOAKS: Record<string, Soak> = {};
