import { Chip } from '@/components/ui';
import { setLanguage, useLanguage } from '@/lib/preferences';
import { LANGUAGES } from '@/translations';

/** Offers the language that is not in use, in that language's own words. */
export function LanguageChip() {
  const current = useLanguage();
  const other = LANGUAGES.find(({ value }) => value !== current);
  return other && <Chip icon="languages" label={other.label} onPress={() => setLanguage(other.value)} />;
}
