import type { RequestsKey } from '@belfry/core/requests/features';
import { whenText } from '@belfry/core/requests/rules';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { QueryView } from '@/components/QueryView';
import { Heading } from '@/components/Text';
import { commonStrings } from '@/constants/strings';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { offerStrings } from './offerStrings';
import { useTakenTimes } from './requests.service';

const AT_FIRST = 5;
const MORE = 20;

export function TakenTimes({ feature, offerId }: { feature: RequestsKey; offerId: string }): ReactNode {
  const t = useStrings(offerStrings);
  const common = useStrings(commonStrings);
  const formats = useFormats();
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <QueryView query={useTakenTimes(feature, offerId)}>
      {(periods) => (
        <Card>
          <Heading>{t('taken')}</Heading>
          {periods.length === 0 && <Fact icon="checkmark-circle-outline" text={t('nothingTaken')} />}
          {periods.slice(0, shown).map((period) => (
            <Fact key={period.startsAt} icon="lock-closed-outline" text={whenText(period, formats)} />
          ))}
          {periods.length > shown && (
            <Button kind="plain" label={common('loadMore')} onPress={() => setShown(shown + MORE)} />
          )}
        </Card>
      )}
    </QueryView>
  );
}
