import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import type { Extension, Summary } from '@/registry/extension';
import { useCanteen } from './canteen.service';
import { canteenStrings } from './strings';

function useTodaysMenu(): Summary | null {
  const t = useStrings(canteenStrings);
  const today = useToday();
  const dishes = useCanteen().data?.menus.find(({ day }) => day === today)?.dishes ?? [];
  const main = dishes.find(({ course }) => course === 'main') ?? dishes[0];
  if (!main) return null;
  return {
    label: t('todaysMenu'),
    value: main.name,
    detail: dishes[dishes.indexOf(main) + 1]?.name,
    href: '/canteen',
  };
}

export const canteenExtension: Extension = { summaries: { canteen: useTodaysMenu } };
