import type { ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/constants/layout';
import { commonStrings } from '@/constants/strings';
import { useFocusFallback } from '@/hooks/useFocus';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { useTextScale } from '@/hooks/useWindow';
import { IconButton } from '../Button';
import { Card } from '../Card';
import type { DragItem } from '../DragList';
import { Icon } from '../Icon';
import { Inline, Stack } from '../Layout';
import { Text } from '../Text';

interface Props {
  item: DragItem;
  lifted: boolean;
  onGrab(): void;
  onUp?(): void;
  onDown?(): void;
}

/** It takes hold on first touch. Keyboards and screen readers pass it by, and use the arrows. */
function Handle({ onGrab }: Pick<Props, 'onGrab'>): ReactNode {
  const grabbing = Platform.OS === 'web' ? { onPointerDown: onGrab } : { onTouchStart: onGrab };
  return (
    <View aria-hidden collapsable={false} style={useStyles().handle} {...grabbing}>
      <Icon name="reorder-two-outline" size={24} colour="muted" />
    </View>
  );
}

export function DragRow({ item, lifted, onGrab, onUp, onDown }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  const { title: name, subtitle, icon, dimmed, trailing } = item;
  const flexBasis = 130 * useTextScale();
  const row = useFocusFallback(!onUp || !onDown);
  return (
    <Card ref={row} role="group" aria-label={name} style={[styles.row, lifted && styles.lifted]}>
      <Handle onGrab={onGrab} />
      <Inline grow wrap gap={0}>
        <Inline gap={10} style={[styles.texts, { flexBasis }]}>
          {icon && <Icon name={icon} colour={dimmed ? 'muted' : 'action'} />}
          <Stack gap={0} grow>
            <Text variant="label" colour={dimmed ? 'muted' : 'text'}>
              {name}
            </Text>
            {subtitle ? (
              <Text variant="caption" colour="muted">
                {subtitle}
              </Text>
            ) : null}
          </Stack>
        </Inline>
        <Inline gap={0} style={styles.controls}>
          <IconButton
            icon="chevron-up"
            colour="neutral"
            label={t('moveUp', { name })}
            disabled={!onUp}
            onPress={onUp}
          />
          <IconButton
            icon="chevron-down"
            colour="neutral"
            label={t('moveDown', { name })}
            disabled={!onDown}
            onPress={onDown}
          />
          {trailing}
        </Inline>
      </Inline>
    </Card>
  );
}

const browserHandle = { touchAction: 'none', cursor: 'grab' } as object as ViewStyle;

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', gap: 0, paddingVertical: 6, paddingLeft: 0, paddingRight: 12 },
  lifted: { borderColor: colours.action, boxShadow: `0 8px 20px -8px ${colours.scrim}` },
  handle: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    ...Platform.select({ web: browserHandle }),
  },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: 4 },
  controls: { marginLeft: 'auto' },
}));
