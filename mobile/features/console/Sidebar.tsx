import { writtenCount } from '@belfry/core/api/counts';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { Crest } from '@/components/Crest';
import { Icon, type IconName } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import { useTown } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { useTextScale } from '@/hooks/useWindow';
import { consoleStrings } from './strings';
import { grouped, type MenuEntry } from './useMenu';

interface LinkProps {
  title: string;
  icon: IconName;
  current?: boolean;
  onPress(): void;
  children?: ReactNode;
}

/** With many features on, the open section can be below the fold. */
function reveal(row: View | null): void {
  if (Platform.OS === 'web') (row as unknown as Element | null)?.scrollIntoView({ block: 'nearest' });
}

function SidebarLink({ title, icon, current, onPress, children }: LinkProps): ReactNode {
  const styles = useStyles();
  const colour = current ? 'action' : 'neutral';
  return (
    <View ref={current ? reveal : undefined}>
      <Touchable aria-current={current} onPress={onPress} style={[styles.link, current && styles.current]}>
        <Icon name={icon} colour={colour} />
        <Text variant="label" colour={colour} grow>
          {title}
        </Text>
        {children}
      </Touchable>
    </View>
  );
}

type SectionProps = Omit<MenuEntry, 'key'> & { section: string; current: boolean };

/** The menu has some forty of these, and is drawn again at each move within a section. */
const SectionLink = memo(function SectionLink({
  section,
  title,
  icon,
  current,
  waiting,
  badgeTone,
}: SectionProps) {
  return (
    <SidebarLink
      title={title}
      icon={icon}
      current={current}
      onPress={() => router.setParams({ path: [section] })}
    >
      {waiting > 0 && <Pill label={writtenCount(waiting)} tone={badgeTone} />}
    </SidebarLink>
  );
});

export function Sidebar({ menu, openKey }: { menu: readonly MenuEntry[]; openKey: string }): ReactNode {
  const styles = useStyles();
  const t = useStrings(consoleStrings);
  return (
    <View role="navigation" aria-label={t('title')} style={[styles.sidebar, { width: 236 * useTextScale() }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Inline gap={12} style={styles.town}>
          <Crest size={40} />
          <Stack gap={0} grow>
            <Text variant="button">{useTown().name}</Text>
            <Text variant="caption" colour="muted">
              {t('title')}
            </Text>
          </Stack>
        </Inline>
        {grouped(menu).map(({ group, entries }) => (
          <View key={group} role="group" aria-label={t(group)}>
            <Text variant="caption" colour="muted" style={styles.group}>
              {t(group)}
            </Text>
            {entries.map(({ key, ...entry }) => (
              <SectionLink key={key} {...entry} section={key} current={key === openKey} />
            ))}
          </View>
        ))}
        <SidebarLink title={t('leave')} icon="exit-outline" onPress={() => router.dismissTo('/settings')} />
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  sidebar: { backgroundColor: colours.surface, borderRightWidth: 1, borderRightColor: colours.border },
  content: { padding: 12, gap: 12 },
  town: { padding: 8 },
  group: { paddingHorizontal: 12, paddingBottom: 4 },
  link: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderRadius: radius.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  current: { backgroundColor: colours.actionTint },
}));
