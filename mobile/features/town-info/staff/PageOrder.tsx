import { orderInfoPages, staffInfoPages } from '@belfry/core/town-info/staffApi';
import type { ReactNode } from 'react';
import { DragList } from '@/components/DragList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useSavedOrder } from '@/components/staff/useSavedOrder';
import { useApiWhole } from '@/hooks/useApi';
import { useStrings } from '@/hooks/useStrings';
import { townInfoStaffStrings } from './strings';

export function PageOrder(): ReactNode {
  const t = useStrings(townInfoStaffStrings);
  const pages = useApiWhole(staffInfoPages.list);
  const order = useSavedOrder(
    orderInfoPages,
    (pages.data ?? []).map(({ id, title }) => ({ key: id, title })),
  );

  return (
    <Screen title={t('order')} back="/staff/town-info" backInPane scroll={false}>
      <QueryView query={pages}>{() => <DragList hint={t('orderHint')} {...order} />}</QueryView>
    </Screen>
  );
}
