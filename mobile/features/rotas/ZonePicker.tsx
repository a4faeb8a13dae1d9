import type { Zone } from '@belfry/core/rotas/api';
import { matchesSearch } from '@belfry/core/text/search';
import { useState, type ReactNode } from 'react';
import { SearchBox } from '@/components/Input';
import { Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Heading, Text } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import type { MyRounds } from './rotas.service';
import { rotasStrings } from './strings';

const STREETS_SHOWN = 4;

/** The streets that the search found or, failing that, the first few. */
function streetsToShow(zone: Zone, search: string): string {
  const streets = (zone.streets ?? '').split(/\s*[\n;,]\s*/).filter(Boolean);
  const found = streets.filter((street) => matchesSearch(search, [street]));
  const shown = found.length > 0 ? found : streets;
  return shown.slice(0, STREETS_SHOWN).join(', ') + (shown.length > STREETS_SHOWN ? '…' : '');
}

export function ZonePicker({ mine, onChoose }: { mine: MyRounds; onChoose(zone: Zone): void }): ReactNode {
  const t = useStrings(rotasStrings);
  const [search, setSearch] = useState('');
  return (
    <QueryList
      query={mine.zones}
      items={(mine.zones.data ?? []).filter(({ name, streets }) => matchesSearch(search, [name, streets]))}
      header={
        <>
          <Stack gap={4}>
            <Heading variant="title">{t('whereDoYouLive')}</Heading>
            <Text variant="small" colour="muted">
              {t('zoneHint')}
            </Text>
          </Stack>
          <SearchBox label={t('findStreet')} value={search} onChange={setSearch} />
        </>
      }
      empty={{ title: t('noDate') }}
      filtered={search !== ''}
      renderItem={(zone) => (
        <Row
          icon="location-outline"
          title={zone.name}
          subtitle={streetsToShow(zone, search)}
          trailing={zone === mine.zone && <Pill tone="action" label={t('yourZone')} />}
          onPress={() => onChoose(zone)}
        />
      )}
    />
  );
}
