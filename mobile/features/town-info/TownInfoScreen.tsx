import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { townInfoStrings } from './strings';
import { useInfoPages } from './townInfo.service';

export function TownInfoScreen(): ReactNode {
  const t = useStrings(townInfoStrings);
  const { label, icon } = useFeature('town-info');
  return (
    <Screen title={label} scroll={false}>
      <QueryList
        query={useInfoPages()}
        empty={{ icon, title: t('empty'), hint: t('emptyHint') }}
        renderItem={({ id, title, phone }) => (
          <Row
            icon="document-text-outline"
            title={title}
            subtitle={phone}
            onPress={() => router.push(`/town-info/${id}`)}
          />
        )}
      />
    </Screen>
  );
}
