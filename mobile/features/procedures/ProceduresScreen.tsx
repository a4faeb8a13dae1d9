import { situationKeys, situations } from '@belfry/core/procedures/situations';
import { matchesSearch } from '@belfry/core/text/search';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SearchBox } from '@/components/Input';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { commonStrings } from '@/constants/strings';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { useProcedures } from './procedures.service';
import { ProgressPill } from './ProgressPill';
import { proceduresStrings } from './strings';

export function ProceduresScreen(): ReactNode {
  const t = useStrings(proceduresStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const { label, icon } = useFeature('procedures');
  const [search, setSearch] = useState('');
  const procedures = useProcedures();
  const all = procedures.data ?? [];
  const matching = all.filter(({ title, description, situation }) =>
    matchesSearch(search, [title, description, situations[situation].name[language]]),
  );
  return (
    <Screen title={label} scroll={false}>
      <QueryList
        query={procedures}
        items={situationKeys.flatMap((key) => matching.filter(({ situation }) => situation === key))}
        header={all.length > 0 && <SearchBox label={common('search')} value={search} onChange={setSearch} />}
        empty={{ icon, title: t('empty'), hint: t('emptyHint') }}
        filtered={all.length > 0}
        sectionOf={({ situation }) => situations[situation].name[language]}
        renderItem={(procedure) => (
          <Row
            icon={situations[procedure.situation].icon}
            title={procedure.title}
            subtitle={procedure.byAppointment ? t('byAppointment') : procedure.place}
            trailing={<ProgressPill procedure={procedure} />}
            onPress={() => router.push(`/procedures/${procedure.id}`)}
          />
        )}
      />
    </Screen>
  );
}
