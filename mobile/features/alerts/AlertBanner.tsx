import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius } from '@/constants/layout';
import { useNow } from '@/hooks/useNow';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles, useColours } from '@/hooks/useTheme';
import { useTextScale } from '@/hooks/useWindow';
import { useCurrentAlert } from './alerts.service';
import { alertStrings } from './strings';
import { topicIcons } from './topics';
import { useAge } from './useAge';

export function AlertBanner(): ReactNode {
  const styles = useStyles();
  const t = useStrings(alertStrings);
  const { heroStart, heroEnd } = useColours();
  const ageOf = useAge();
  const roomy = useTextScale() < 1.5;
  const alert = useCurrentAlert(useNow());
  if (!alert) return null;
  return (
    <Touchable onPress={() => router.push(`/alerts/${alert.id}`)}>
      <LinearGradient colors={[heroStart, heroEnd]} start={[0, 0]} end={[1, 1]} style={styles.hero}>
        {roomy && <Icon name={topicIcons[alert.topic]} size={32} colour="onHero" />}
        <Stack gap={1} grow>
          <Text variant="caption" colour="onHero">
            {[t(`${alert.topic}Alert`), ageOf(alert.sentAt)].join(' · ')}
          </Text>
          <Text variant="strong" colour="onHero">
            {alert.title}
          </Text>
          <Text variant="small" colour="onHero" numberOfLines={2}>
            {alert.body}
          </Text>
        </Stack>
        <Icon name="chevron-forward" colour="onHero" />
      </LinearGradient>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    borderRadius: radius.large,
    backgroundColor: colours.heroStart,
  },
}));
