import { fold, matchesSearch } from '@belfry/core/text/search';
import { useState, type ReactNode } from 'react';
import { SearchBox } from '@/components/Input';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { commonStrings } from '@/constants/strings';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { NumberCard } from './NumberCard';
import { useNumbers } from './numbers.service';
import { numbersStrings } from './strings';

const SEARCH_FROM = 9;

export function NumbersScreen(): ReactNode {
  const t = useStrings(numbersStrings);
  const common = useStrings(commonStrings);
  const { label, icon } = useFeature('numbers');
  const numbers = useNumbers();
  const [search, setSearch] = useState('');
  const all = numbers.data ?? [];
  // "Santé" and "sante" are sorted as one category, so they share one heading.
  const spellings = new Map(all.map(({ category }) => [fold(category ?? ''), category]));
  return (
    <Screen title={label} scroll={false}>
      <QueryList
        query={numbers}
        items={all.filter(({ name, phone, note, category }) =>
          matchesSearch(search, [name, phone, note, category]),
        )}
        header={
          all.length >= SEARCH_FROM && (
            <SearchBox label={common('search')} value={search} onChange={setSearch} />
          )
        }
        filtered={search !== ''}
        empty={{ icon, title: t('empty'), hint: t('emptyHint') }}
        sectionOf={({ emergency, category }) =>
          emergency ? t('emergency') : (spellings.get(fold(category ?? '')) ?? t('others'))
        }
        renderItem={(number) => <NumberCard number={number} />}
      />
    </Screen>
  );
}
