import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTH } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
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

/** Four labels share a narrow phone's width, so they grow only this much, as in the systems' own bars. */
const MOST_ENLARGED = 1.35;

interface Props {
  active: string | undefined;
  onSelect(name: string): void;
  bottomInset?: number;
}

export function BottomBar({ active, onSelect, bottomInset = 0 }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(tabStrings);
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, icon, activeIcon }) => {
          const selected = name === active;
          const colour = selected ? 'action' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <Icon name={selected ? activeIcon : icon} size={24} colour={colour} />
              <Text
                variant={selected ? 'pill' : 'caption'}
                colour={colour}
                maxFontSizeMultiplier={MOST_ENLARGED}
              >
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
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', paddingVertical: 8, gap: 2 },
}));
