import { listedValues } from '@belfry/core/attributes/describe';
import { isFiltering, passesFilters, type AttributeFilters } from '@belfry/core/attributes/filters';
import { kindOf, type NoticeFeature } from '@belfry/core/notices/kinds';
import { matchesSearch } from '@belfry/core/text/search';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AttributeFilterChips } from '@/components/attributes/AttributeFilterChips';
import { AttributePills } from '@/components/attributes/AttributeValues';
import { SearchBox } from '@/components/Input';
import { Inline } from '@/components/Layout';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { commonStrings } from '@/constants/strings';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { useNotices } from './notices.service';
import { NoticesMap } from './NoticesMap';
import { noticeStrings } from './strings';
import { useNoticeRow } from './useNoticeRow';

/** A shorter list is read faster than it is searched. */
const WORTH_SEARCHING = 6;

export function NoticesScreen({ feature }: { feature: NoticeFeature }): ReactNode {
  const t = useStrings(noticeStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const { label, icon } = useFeature(feature);
  const { attributes, labels, headings } = kindOf(feature);
  const query = useNotices(feature);
  const notices = query.data ?? [];
  const rowOf = useNoticeRow(feature);
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<AttributeFilters>({});
  const matching = notices.filter(
    (notice) =>
      passesFilters(notice.attributes, filters) &&
      matchesSearch(search, [notice.title, notice.place, notice.body]),
  );
  const open = (id: string): void => router.push(`/${feature}/${id}`);

  return (
    <Screen title={label} scroll={false}>
      <QueryList
        query={query}
        items={matching}
        header={
          notices.length > 0 && (
            <>
              {(notices.length >= WORTH_SEARCHING || search !== '') && (
                <SearchBox label={common('search')} value={search} onChange={setSearch} />
              )}
              {Object.values(attributes).some((attribute) => attribute.filters) && (
                <Inline wrap>
                  <AttributeFilterChips
                    attributes={attributes}
                    items={notices}
                    value={filters}
                    onChange={setFilters}
                  />
                </Inline>
              )}
              <NoticesMap feature={feature} notices={matching} onOpen={open} />
            </>
          )
        }
        empty={{ icon, title: labels.empty[language], hint: t('emptyHint') }}
        filtered={search !== '' || isFiltering(filters)}
        sectionOf={({ phase }) => headings[phase]?.[language] ?? ''}
        renderItem={(notice) => (
          <Row
            {...rowOf(notice)}
            tone={notice.phase === 'current' ? 'action' : 'neutral'}
            trailing={
              listedValues(attributes, notice.attributes, language).length > 0 && (
                <Inline wrap style={styles.pills}>
                  <AttributePills attributes={attributes} values={notice.attributes} />
                </Inline>
              )
            }
            onPress={() => open(notice.id)}
          />
        )}
      />
    </Screen>
  );
}

// Always below the text, so that rows with short and long pills look alike.
const styles = StyleSheet.create({ pills: { width: '100%' } });
