import { debounce } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/ui';

const TYPING_PAUSE_MS = 200;
const LONGEST_SEARCH = 100;

/** Debounces the typed text into the URL. It also clears `open`, since the results may not include that document. */
export function DocumentSearch({ search }: { search: string }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string>();
  const publish = useMemo(
    () => debounce((text: string) => router.setParams({ search: text || undefined, open: undefined }), TYPING_PAUSE_MS),
    [],
  );
  useEffect(() => publish.cancel, [publish]);
  if (typed === search) setTyped(undefined);

  return (
    <SearchField
      label={t('documents.search')}
      value={typed ?? search}
      maxLength={LONGEST_SEARCH}
      onChangeText={(text) => {
        setTyped(text);
        publish(text);
      }}
    />
  );
}
