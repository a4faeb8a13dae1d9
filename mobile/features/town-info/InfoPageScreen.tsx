import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Heading, Text } from '@/components/Text';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { call } from '@/services/links';
import { townInfoStrings } from './strings';
import { useInfoPage } from './townInfo.service';

export function InfoPageScreen(): ReactNode {
  const t = useStrings(townInfoStrings);
  const page = useInfoPage(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={useFeature('town-info').label} back="/town-info">
      <QueryView query={page}>
        {({ title, body, phone }) => (
          <>
            <Heading variant="title">{title}</Heading>
            <Card>
              <Text selectable>{body}</Text>
            </Card>
            {phone ? <Button icon="call" label={t('call', { phone })} onPress={() => call(phone)} /> : null}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
