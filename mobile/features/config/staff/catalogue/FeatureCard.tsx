import { summaryOf } from '@belfry/core/catalogue/browse';
import { stateAt } from '@belfry/core/config/availability';
import { choicesOf, timingOf } from '@belfry/core/config/choices';
import { settingIn, type FeatureSetting } from '@belfry/core/config/featureSetting';
import { isInUse } from '@belfry/core/config/schedule';
import type { Insight } from '@belfry/core/config/staffApi';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardIcon, Icon, iconNamed } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { useSection } from '@/components/staff/section';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { useIsCramped, useTextScale } from '@/hooks/useWindow';
import { useLanguage } from '@/store/languageStore';
import { useEditor } from '../draft/editor';
import { catalogueStrings } from './strings';
import { openEditor, useReadiness } from './useReadiness';
import { useStatus } from './useStatus';

export function FeatureCard({
  setting,
  insight,
}: {
  setting: FeatureSetting;
  insight: Insight | undefined;
}): ReactNode {
  const t = useStrings(catalogueStrings);
  const language = useLanguage();
  const section = useSection();
  const statusOf = useStatus();
  const scale = useTextScale();
  const cramped = useIsCramped();
  const note = { flexGrow: 1, flexShrink: 1, flexBasis: 90 * scale };
  const { published, now, edit } = useEditor();
  const {
    lacks: [lack],
    content,
    opens,
  } = useReadiness(insight);
  const { key } = setting;
  const name = setting.names[language];
  const live = settingIn(published.features, key);
  const liveState = live && stateAt(live.schedule, now);
  const inUse = isInUse(setting.schedule, now);
  const lackColour = inUse ? 'warning' : 'muted';

  // Switching back returns to what is published, with its pause or its dates.
  function toggle(on: boolean): void {
    const back = live && on === isInUse(live.schedule, now);
    edit({ changes: [{ key, ...(back ? timingOf(choicesOf(live)) : { state: on ? 'on' : 'off' }) }] });
  }

  const onOff = <Switch bare label={name} value={inUse} onChange={toggle} />;
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Inline gap={12} style={styles.top}>
        <CardIcon name={iconNamed(setting.icon)} />
        <Stack gap={2} grow>
          <Text variant="strong">{name}</Text>
          <Text variant="caption" colour="muted">
            {summaryOf(setting, language)}
          </Text>
        </Stack>
        {!cramped && onOff}
      </Inline>
      <Inline wrap style={styles.status}>
        {cramped && onOff}
        <Stack style={styles.pill}>
          <Pill {...statusOf(setting)} />
        </Stack>
        {lack ? (
          <Touchable
            aria-label={t('fill', { name, lack })}
            style={[styles.lack, note]}
            onPress={() => openEditor(key)}
          >
            <Text
              variant="tile"
              colour={lackColour}
              numberOfLines={Math.round(2 * scale)}
              style={styles.lackText}
            >
              {lack}
            </Text>
            <Icon name="chevron-forward" size={14} colour={lackColour} />
          </Touchable>
        ) : (
          <Text variant="caption" colour="muted" style={note}>
            {liveState === 'on' || insight?.opens ? opens : content}
          </Text>
        )}
        <Button
          kind="plain"
          label={t('settings')}
          aria-label={t('settingsOf', { name })}
          style={styles.settings}
          onPress={() => section.open(key)}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 2, paddingBottom: 4 },
  top: { alignItems: 'flex-start' },
  status: { rowGap: 0 },
  // Its line keeps clear of the others when Settings has moved to the next.
  pill: { maxWidth: '100%', paddingVertical: 8 },
  lack: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 2 },
  lackText: { flexShrink: 1 },
  settings: { marginLeft: 'auto' },
});
