import type { TownDocument } from '@belfry/core/documents/api';
import { shelfOf, standingOf, type DocumentsKey } from '@belfry/core/documents/shelves';
import { useState, type ReactNode } from 'react';
import { Choice } from '@/components/Choice';
import { SearchBox } from '@/components/Input';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { useFeature, useFormats } from '@/hooks/useConfig';
import { useDebounced } from '@/hooks/useDebounced';
import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import type { EngineScreenProps } from '@/registry/extension';
import { useLanguage } from '@/store/languageStore';
import { DocumentRow } from './DocumentRow';
import { useDocuments, useDocumentYears } from './documents.service';
import { documentsStrings } from './strings';

export function DocumentsEngine(props: EngineScreenProps): ReactNode {
  const feature = props.feature as DocumentsKey;
  const shelf = shelfOf(feature);
  const t = useStrings(documentsStrings);
  const formats = useFormats();
  const language = useLanguage();
  const { label, icon } = useFeature(feature);
  const today = useToday();
  const [search, setSearch] = useState('');
  const [year, setYear] = useState<number>();
  const q = useDebounced(search.trim());
  const filtered = q !== '' || year !== undefined;
  const years = useDocumentYears(feature);
  const { query, documents } = useDocuments(feature, q, year);
  const shown = documents.filter((document) => standingOf(document, shelf, today) === 'shown');
  const latestId = shelf.datedBy === 'issue' && !filtered ? shown[0]?.id : undefined;

  function sectionOf({ id, day }: TownDocument): string {
    if (id === latestId) return t('latest');
    if (shelf.datedBy === 'meeting')
      return t(day > today ? 'nextMeeting' : 'meeting', { day: formats.day(day) });
    return shelf.datedBy === 'issue' ? day.slice(0, 4) : '';
  }

  return (
    <Screen title={label} scroll={false}>
      <QueryList
        query={query}
        items={shown}
        header={
          (filtered || documents.length > 0 || years.length > 0) && (
            <>
              <SearchBox label={t('search')} value={search} onChange={setSearch} />
              {years.length > 1 && (
                <Choice<number | undefined>
                  label={t('year')}
                  options={[undefined, ...years].map((value) => ({
                    value,
                    label: String(value ?? t('allYears')),
                  }))}
                  value={year}
                  onChange={setYear}
                />
              )}
            </>
          )
        }
        filtered={filtered}
        empty={{ icon, title: shelf.empty[language], hint: t('emptyHint') }}
        sectionOf={sectionOf}
        renderItem={(document) => (
          <DocumentRow document={document} shelf={shelf} featured={document.id === latestId} />
        )}
      />
    </Screen>
  );
}
