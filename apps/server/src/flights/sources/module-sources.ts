import { z } from 'zod';
import { loadFactory } from '../../platform/load-factory';
import { StartupError } from '../../platform/startup-error';
import type { FareSource, SearchFares } from './fare-source';

const made = z.array(
  z.object({ name: z.string().min(1).max(60), search: z.custom<SearchFares>((value) => typeof value === 'function') }),
);

/** The sources that an operator's own module makes: one, or a list. */
export async function moduleSources(path: string): Promise<FareSource[]> {
  const { data } = made.safeParse([await loadFactory('DEFRAY_FARE_MODULE', path)].flat());
  if (!data) throw new StartupError('DEFRAY_FARE_MODULE must make sources that each have a name and a search function');
  return data.map((source) => ({ ...source, id: `module:${source.name}`, kind: 'module' }));
}
