import type { Defibrillator } from '@belfry/core/defibrillators/api';
import { listedFrom } from '@belfry/core/defibrillators/listed';
import { distanceText, type WithDistance } from '@belfry/core/geo/nearest';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Stack } from '@/components/Layout';
import { LocationBanner } from '@/components/map/LocationBanner';
import { PinMap } from '@/components/map/PinMap';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAgo } from '@/hooks/useAgo';
import { useFeature } from '@/hooks/useConfig';
import { useOnline } from '@/hooks/useOnline';
import { usePosition } from '@/hooks/usePosition';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { useLanguage } from '@/store/languageStore';
import { useDefibrillators } from './defibrillators.service';
import { Emergency } from './Emergency';
import { pinOf, statusLooks, StatusPill } from './status';
import { defibrillatorStrings } from './strings';

const open = (id: string): void => router.push(`/defibrillators/${id}`);

function DefibrillatorRow({ item }: { item: WithDistance<Defibrillator> }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const { status, metres } = item;
  return (
    <Row
      {...statusLooks[status]}
      title={item.name}
      subtitle={item.address}
      style={status === 'out_of_order' && styles.greyed}
      trailing={
        <Stack gap={2} style={styles.trailing}>
          {metres !== null && <Text variant="button">{distanceText(metres, language)}</Text>}
          {status !== 'working' && <StatusPill status={status} />}
        </Stack>
      }
      onPress={() => open(item.id)}
    />
  );
}

export function DefibrillatorsScreen(): ReactNode {
  const t = useStrings(defibrillatorStrings);
  const language = useLanguage();
  const ago = useAgo();
  const online = useOnline();
  const { label, icon } = useFeature('defibrillators');
  const query = useDefibrillators();
  const all = query.data;
  const hasAny = Boolean(all?.length);
  const located = usePosition(hasAny);
  const listed = useMemo(() => listedFrom(all ?? [], located.position), [all, located.position]);
  const pins = useMemo(() => (all ?? []).map((item) => pinOf(item, language)), [all, language]);

  return (
    <Screen title={label} scroll={false}>
      <Emergency />
      <QueryList<WithDistance<Defibrillator>>
        query={query}
        items={listed}
        header={
          hasAny && (
            <>
              {!online && (
                <Banner
                  tone="neutral"
                  icon="time-outline"
                  text={t('saved', { age: ago(new Date(query.dataUpdatedAt)) })}
                />
              )}
              <LocationBanner {...located} />
              <PinMap label={t('map')} pins={pins} here={located.position} onOpen={open} />
            </>
          )
        }
        empty={{ icon, title: t('empty'), hint: t('emptyHint') }}
        sectionOf={() => t(located.position ? 'nearest' : 'byName')}
        renderItem={(item) => <DefibrillatorRow item={item} />}
      />
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  greyed: { backgroundColor: colours.page, borderColor: colours.outline, borderStyle: 'dashed' },
  trailing: { alignItems: 'flex-end', maxWidth: '100%' },
}));
