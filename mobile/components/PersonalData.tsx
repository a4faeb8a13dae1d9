import type { FeatureManifest } from '@belfry/core/catalogue/manifest';
import type { ReactNode } from 'react';
import { useLanguage } from '@/store/languageStore';
import { Stack } from './Layout';
import { Text } from './Text';

/** What a feature collects and why, in the same words for residents and for staff. */
export function PersonalData({ items }: { items: FeatureManifest['personalData'] }): ReactNode {
  const language = useLanguage();
  return items.map(({ what, why }) => (
    <Stack key={what.en} gap={0}>
      <Text variant="label">{what[language]}</Text>
      <Text variant="caption" colour="muted">
        {why[language]}
      </Text>
    </Stack>
  ));
}
