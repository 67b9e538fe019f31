import { debounce } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/ui';

const TYPING_PAUSE_MS = 200;
const LONGEST_SEARCH = 100;

/** The field keeps what is typed, and the address follows after a pause. */
export function DocumentSearch({ search }: { search: string }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string>();
  const publish = useMemo(
    () => debounce((text: string) => router.setParams({ search: text || undefined }), TYPING_PAUSE_MS),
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
