import type { CanteenView } from '@belfry/core/canteen/api';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Choice } from '@/components/Choice';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { rememberSchool, useCanteen } from './canteen.service';
import { MenuCard } from './MenuCard';
import { canteenStrings } from './strings';

function SchoolPicker({ view, school }: { view: CanteenView; school: string | undefined }): ReactNode {
  const t = useStrings(canteenStrings);
  const options = view.schools.map((name) => ({ value: name, label: name }));
  if (view.hasCommonMenus) options.push({ value: '', label: t('otherSchools') });

  function choose(name: string): void {
    rememberSchool(name);
    router.setParams({ school: undefined });
  }

  return <Choice<string> label={t('school')} options={options} value={school} onChange={choose} />;
}

export function CanteenScreen(): ReactNode {
  const t = useStrings(canteenStrings);
  const { label, icon } = useFeature('canteen');
  const today = useToday();
  const canteen = useCanteen(useLocalSearchParams<{ school?: string }>().school);
  // The picker stays while another school's menus load, or cannot.
  const common = useCanteen('');
  const view = canteen.data ?? common.data;
  const hasSchools = view !== undefined && view.schools.length > 0;
  const menus = canteen.data?.menus.filter(({ day }) => day >= today) ?? [];
  return (
    <Screen title={label} scroll={false}>
      <QueryList
        query={canteen}
        items={menus}
        header={
          hasSchools && <SchoolPicker view={view} school={canteen.data && (canteen.data.school ?? '')} />
        }
        empty={
          hasSchools && view.school === null
            ? { icon: 'school-outline', title: t('chooseSchool'), hint: t('chooseSchoolHint') }
            : { icon, title: t('empty'), hint: t('emptyHint') }
        }
        renderItem={(menu) => <MenuCard menu={menu} today={today} />}
        footer={
          menus.length > 0 && (
            <Text variant="caption" colour="muted">
              {t('allergyAdvice')}
            </Text>
          )
        }
      />
    </Screen>
  );
}
