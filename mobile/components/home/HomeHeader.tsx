import { clockTimeOf, type ClockTime } from '@belfry/core/time/days';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTown } from '@/hooks/useConfig';
import { useNow } from '@/hooks/useNow';
import { useStrings } from '@/hooks/useStrings';
import { useIsCramped } from '@/hooks/useWindow';
import { IconButton } from '../Button';
import { Crest } from '../Crest';
import { Stack } from '../Layout';
import { HeaderCard } from '../ScreenHeader';
import { Heading, Text } from '../Text';
import { homeStrings } from './strings';
import { openArrange } from './useTiles';

function partOfDay(time: ClockTime): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function HomeHeader(): ReactNode {
  const t = useStrings(homeStrings);
  const { name, timeZone } = useTown();
  const title = name || 'Belfry';
  const cramped = useIsCramped();
  return (
    <HeaderCard>
      {!cramped && <Crest />}
      <Stack gap={0} grow style={!cramped && styles.texts}>
        <Text variant="caption" colour="muted">
          {t(partOfDay(clockTimeOf(useNow(), timeZone)))}
        </Text>
        <Heading level={1} variant="title">
          {title}
        </Heading>
      </Stack>
      <IconButton
        icon="options-outline"
        colour="neutral"
        label={t('arrangeHome')}
        style={styles.arrange}
        onPress={openArrange}
      />
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  texts: { paddingLeft: 4, paddingVertical: 8 },
  arrange: { marginRight: -10 },
});
