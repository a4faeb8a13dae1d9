import {
  findOfficials,
  firstContactOf,
  isAway,
  isExecutive,
  neighbourhoodsOf,
} from '@belfry/core/officials/directory';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { SearchBox } from '@/components/Input';
import { Pill } from '@/components/Pill';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Select } from '@/components/Select';
import { commonStrings } from '@/constants/strings';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { MyMessagesRow } from '../MyMessagesRow';
import { useOfficials } from '../officials.service';
import { StreetProblemRow } from './StreetProblemRow';
import { directoryStrings } from './strings';

const MOST_CHIPS = 6;

export function OfficialsScreen(): ReactNode {
  const t = useStrings(directoryStrings);
  const common = useStrings(commonStrings);
  const { label, icon } = useFeature('officials');
  const today = useToday();
  const query = useOfficials();
  const [search, setSearch] = useState('');
  const [neighbourhood, setNeighbourhood] = useState<string | null>(null);
  const officials = query.data ?? [];
  const neighbourhoods = neighbourhoodsOf(officials).map((name) => ({ value: name, label: name }));
  const Filter = neighbourhoods.length > MOST_CHIPS ? Select : Chips;
  const firstContact = firstContactOf(officials);

  return (
    <Screen
      title={label}
      scroll={false}
      footer={
        firstContact && (
          <Button
            kind="secondary"
            label={t('notSure')}
            onPress={() => router.push(`/officials/${firstContact.id}?unsure=1`)}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={findOfficials(officials, search, neighbourhood)}
        filtered={officials.length > 0}
        empty={{ icon, title: t('empty'), hint: t('emptyHint') }}
        header={
          <>
            <MyMessagesRow />
            {officials.length > 0 && <SearchBox label={t('search')} value={search} onChange={setSearch} />}
            {neighbourhoods.length > 0 && (
              <Filter
                label={t('neighbourhood')}
                options={[{ value: null, label: common('all') }, ...neighbourhoods]}
                value={neighbourhood}
                onChange={setNeighbourhood}
              />
            )}
          </>
        }
        sectionOf={(official) => t(isExecutive(official) ? 'executive' : 'councillors')}
        renderItem={(official) => (
          <Row
            leading={<Avatar name={official.name} photoUrl={official.photoUrl} />}
            title={official.name}
            subtitle={[official.role, official.portfolio]}
            trailing={isAway(official, today) && <Pill tone="warning" label={t('away')} />}
            onPress={() => router.push(`/officials/${official.id}`)}
          />
        )}
        footer={<StreetProblemRow />}
      />
    </Screen>
  );
}
