/** `start` and everything above it, nearest first. It stops where the chain would loop. */
export function chainFrom(
  start: string | null | undefined,
  parentOf: (id: string) => string | null | undefined,
): string[] {
  const chain = new Set<string>();
  for (let id = start; id && !chain.has(id); id = parentOf(id)) chain.add(id);
  return [...chain];
}
