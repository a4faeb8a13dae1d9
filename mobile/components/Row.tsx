import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useIsCramped, useTextScale } from '@/hooks/useWindow';
import { Card, type CardProps } from './Card';
import { Icon, IconSquare, type IconName } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export interface RowProps extends CardProps {
  title: string;
  /** One line, or several. Empty ones are left out. */
  subtitle?: string | null | readonly (string | null | undefined | false)[];
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon: an avatar or a thumbnail. */
  leading?: ReactNode;
  /** A pill; or a control, when the row itself cannot be pressed. It drops below the text when room is short. */
  trailing?: ReactNode;
}

/** The list item of the whole app: a tinted icon, a title, a subtitle and a chevron. */
export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  children,
  ...card
}: RowProps): ReactNode {
  const lines = [subtitle].flat().filter(Boolean);
  const cramped = useIsCramped();
  const leastWidth = 110 * useTextScale();
  return (
    <Card {...card}>
      {cramped && leading}
      <Inline gap={12}>
        {!cramped && (leading ?? (icon && <IconSquare name={icon} tone={tone} />))}
        <Inline grow wrap>
          <Stack gap={2} style={[styles.texts, { flexBasis: cramped ? 'auto' : leastWidth }]}>
            <Text variant="strong">{title}</Text>
            {lines.map((line, index) => (
              <Text key={index} variant="caption" colour="muted">
                {line}
              </Text>
            ))}
          </Stack>
          {trailing}
        </Inline>
        {card.onPress && !cramped && <Icon name="chevron-forward" colour="muted" />}
      </Inline>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flexGrow: 1, flexShrink: 1 } });
