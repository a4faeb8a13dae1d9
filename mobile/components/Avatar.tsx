import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/useTheme';
import { Picture } from './Picture';
import { Text } from './Text';

function initialsOf(name: string): string {
  const initials = name
    .split(/\s+/)
    .map((word) => (word.match(/\p{Lu}/u) ?? word.match(/\p{L}/u))?.[0] ?? '');
  return `${initials[0] ?? ''}${initials.length > 1 ? initials.at(-1) : ''}`.toUpperCase();
}

export function Avatar({
  name,
  photoUrl,
  size = 48,
}: {
  name: string;
  photoUrl?: string | null;
  size?: number;
}): ReactNode {
  const styles = useStyles();
  const round = { width: size, height: size, borderRadius: size / 2 };
  if (photoUrl) return <Picture url={photoUrl} thumbnail style={round} />;
  return (
    <View aria-hidden style={[styles.initials, round]}>
      <Text
        variant="strong"
        colour="action"
        allowFontScaling={false}
        style={{ fontSize: size / 3, lineHeight: size / 2 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  initials: { backgroundColor: colours.actionTint, alignItems: 'center', justifyContent: 'center' },
}));
