import { useMemo } from 'react';
import type { Strings, Translate } from '@/services/i18n';
import { useLanguage } from '@/store/languageStore';

export function useStrings<Key>(strings: Strings<Key>): Translate<Key> {
  const language = useLanguage();
  return useMemo(() => strings(language), [strings, language]);
}
