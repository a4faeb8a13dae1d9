import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { useStrings } from '@/hooks/useStrings';
import { useMyIdeas } from './ideas.service';
import { ideasStrings } from './strings';

/** The way to My ideas, once this device has any. */
export function MyIdeasRow(): ReactNode {
  const t = useStrings(ideasStrings);
  if (!useMyIdeas().data?.length) return null;
  return (
    <Row
      icon="bulb-outline"
      title={t('myIdeas')}
      subtitle={t('follow')}
      onPress={() => router.push('/my-ideas')}
    />
  );
}
