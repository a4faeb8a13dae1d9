import { isUsable } from '@belfry/core/config/availability';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { directoryStrings } from './strings';

export function StreetProblemRow(): ReactNode {
  const t = useStrings(directoryStrings);
  const { availability, icon, label } = useFeature('reports');
  if (!isUsable(availability)) return null;
  return (
    <Row
      icon={icon}
      title={t('street')}
      subtitle={t('streetHint', { feature: label })}
      onPress={() => router.push('/reports')}
    />
  );
}
