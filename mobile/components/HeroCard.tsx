import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { radius } from '@/constants/layout';
import { themedStyles, useColours } from '@/hooks/useTheme';
import { useIsCramped } from '@/hooks/useWindow';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** Above the title. */
  label: string;
  title: string;
  text: string;
  /** Opens the whole of it, so the text is cut to two lines. */
  onPress?(): void;
}

/** The one thing that a screen has to tell, in the town's colour. */
export function HeroCard({ icon, label, title, text, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { heroStart, heroEnd } = useColours();
  const roomy = !useIsCramped();
  const card = (
    <LinearGradient colors={[heroStart, heroEnd]} start={[0, 0]} end={[1, 1]} style={styles.hero}>
      {roomy && <Icon name={icon} size={32} colour="onHero" />}
      <Stack gap={1} grow>
        <Text variant="caption" colour="onHero">
          {label}
        </Text>
        <Text variant={onPress ? 'strong' : 'title'} colour="onHero">
          {title}
        </Text>
        <Text variant="small" colour="onHero" numberOfLines={onPress && 2}>
          {text}
        </Text>
      </Stack>
      {onPress && <Icon name="chevron-forward" colour="onHero" />}
    </LinearGradient>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.rounded}>
      {card}
    </Touchable>
  ) : (
    <Stack role="group" aria-label={label}>
      {card}
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  rounded: { borderRadius: radius.large },
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    borderRadius: radius.large,
    backgroundColor: colours.heroStart,
  },
}));
