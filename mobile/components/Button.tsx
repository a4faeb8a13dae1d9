import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import type { ColourName } from '@/constants/theme';
import { themedStyles, useColours } from '@/hooks/useTheme';
import { useTextScale } from '@/hooks/useWindow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const textColours = {
  primary: 'onAction',
  secondary: 'action',
  plain: 'action',
  danger: 'bad',
  urgent: 'onAction',
} as const;

export interface ButtonProps extends TouchableProps {
  label: string;
  /** A screen has one `primary`. `danger` destroys something; `urgent` is its filled form. */
  kind?: keyof typeof textColours;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  style,
  onPress,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colour = textColours[kind];
  const spinnerColour = useColours()[colour];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[kind], style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={spinnerColour} />
      ) : (
        icon && <Icon name={icon} size={18} colour={colour} />
      )}
      <Text variant="button" colour={colour} centred={!icon || kind !== 'plain'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  colour?: ColourName;
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  colour = 'text',
  filled,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  // It has no text to enlarge, so the icon grows, as far as the button holds it.
  const size = (filled ? 20 : 24) * Math.min(useTextScale(), 4 / 3);
  return (
    <Touchable aria-label={label} style={[styles.round, filled && styles.primary, style]} {...rest}>
      <Icon name={icon} size={size} colour={filled ? 'onAction' : colour} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: radius.large,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1, minWidth: 0 },
  primary: { backgroundColor: colours.action },
  urgent: { backgroundColor: colours.bad },
  secondary: { backgroundColor: colours.surface, borderWidth: 1, borderColor: colours.border },
  danger: { backgroundColor: colours.surface, borderWidth: 1, borderColor: colours.border },
  plain: { paddingHorizontal: 4, borderRadius: radius.tiny },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
