/** What each key does, by the character that it types. */
export type KeyActions = Record<string, (() => unknown) | undefined>;

/** A phone has no keys to listen to. */
export const useKeys: (actions: KeyActions) => void = () => undefined;

export const HAS_KEYS: boolean = false;
