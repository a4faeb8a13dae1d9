import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTH, TOUCH_TARGET } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { useIsCramped } from '@/hooks/useWindow';
import { defineStrings } from '@/services/i18n';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const tabStrings = defineStrings('tabs', {
  en: { index: 'Home', services: 'Services', updates: 'Updates', settings: 'Settings' },
  fr: { index: 'Accueil', services: 'Services', updates: 'Suivi', settings: 'Réglages' },
});

const tabs = [
  { name: 'index', icon: 'home-outline', activeIcon: 'home' },
  { name: 'services', icon: 'grid-outline', activeIcon: 'grid' },
  { name: 'updates', icon: 'notifications-outline', activeIcon: 'notifications' },
  { name: 'settings', icon: 'settings-outline', activeIcon: 'settings' },
] as const;

interface Props {
  active: string | undefined;
  onSelect(name: string): void;
  bottomInset?: number;
}

/** Four tabs in a row; or, when their labels need the room, two by two. */
export function BottomBar({ active, onSelect, bottomInset = 0 }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(tabStrings);
  const cramped = useIsCramped();
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <View role="tablist" style={[styles.tabs, cramped && styles.inset]}>
        {tabs.map(({ name, icon, activeIcon }) => {
          const selected = name === active;
          const colour = selected ? 'action' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => onSelect(name)}
              style={[styles.tab, cramped ? styles.half : styles.quarter]}
            >
              <Icon name={selected ? activeIcon : icon} size={24} colour={colour} />
              <Text variant={selected ? 'pill' : 'caption'} colour={colour} style={styles.label}>
                {t(name)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { backgroundColor: colours.surface, borderTopWidth: 1, borderTopColor: colours.border },
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
  },
  // At the window's edge, a focus ring around the tab would be cut.
  tab: { alignItems: 'center', minHeight: TOUCH_TARGET, outlineOffset: -2 },
  label: { flexShrink: 1, minWidth: 0 },
  quarter: { width: '25%', paddingVertical: 8, gap: 2 },
  half: { width: '50%', flexDirection: 'row', paddingLeft: 2, gap: 5 },
  inset: { paddingHorizontal: '3%' },
}));
