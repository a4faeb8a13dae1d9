import { isListed } from '@belfry/core/config/availability';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useFeatures, useTown } from '@/hooks/useConfig';

export function HomeScreen(): ReactNode {
  const features = useFeatures().filter((feature) => isListed(feature.availability));
  return (
    <Screen title={useTown().name || 'Belfry'} back={false}>
      {features.map(({ key, label, icon }) => (
        <Row key={key} icon={icon} title={label} onPress={() => router.push(`/${key}`)} />
      ))}
    </Screen>
  );
}
