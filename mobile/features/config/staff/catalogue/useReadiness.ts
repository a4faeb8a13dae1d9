import { writtenCount } from '@belfry/core/api/counts';
import { OPENS_DAYS, type Insight } from '@belfry/core/config/staffApi';
import { router } from 'expo-router';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { catalogueStrings } from './strings';

interface Readiness {
  lacks: string[];
  content?: string;
  opens?: string;
}

/** A feature's insight in words. It has none until the server has told. */
export function useReadiness(insight: Insight | undefined): Readiness {
  const t = useStrings(catalogueStrings);
  const formats = useFormats();
  if (!insight) return { lacks: [] };
  const { missing, contentCount, opens } = insight;
  return {
    lacks: contentCount === 0 ? [...missing, t('noContent')] : missing,
    content: contentCount
      ? t('items', { count: contentCount, number: writtenCount(contentCount) })
      : undefined,
    opens: t('opens', { count: opens, number: formats.number(opens), days: OPENS_DAYS }),
  };
}

export const openEditor = (key: string): void => router.push(`/staff/${key}`);
