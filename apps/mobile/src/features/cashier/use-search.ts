import { debounce } from 'es-toolkit';
import { useMemo, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** `field` goes to a `SearchField`. `search` follows it after a pause, so that the server is not asked at each key. */
export function useSearch() {
  const [value, setValue] = useState('');
  const [search, setSearch] = useState<string>();
  const follow = useMemo(() => debounce((text: string) => setSearch(text.trim() || undefined), TYPING_PAUSE_MS), []);
  function onChangeText(text: string) {
    setValue(text);
    follow(text);
  }
  return { search, field: { value, onChangeText, maxLength: 100 } };
}
