import { orderInfoPages, staffInfoPages } from '@belfry/core/town-info/staffApi';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { DragList } from '@/components/DragList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useApiWhole } from '@/hooks/useApi';
import { useStrings } from '@/hooks/useStrings';
import { request } from '@/services/api';
import { refreshAll } from '@/services/queryClient';
import { showFailure } from '@/services/toast';
import { townInfoStaffStrings } from './strings';

export function PageOrder(): ReactNode {
  const t = useStrings(townInfoStaffStrings);
  const pages = useApiWhole(staffInfoPages.list);
  const [order, setOrder] = useState<string[]>([]);
  const saving = useMutation({
    // Quick moves must reach the server in the order that they were made.
    scope: { id: orderInfoPages.path },
    mutationFn: (ids: string[]) => request(orderInfoPages, { body: { ids } }),
    onError(error) {
      showFailure(error);
      setOrder([]);
    },
    onSettled: () => void refreshAll(),
  });

  function reorder(ids: string[]): void {
    setOrder(ids);
    saving.mutate(ids);
  }

  return (
    <Screen title={t('order')} back="/staff/town-info" backInPane scroll={false}>
      <QueryView query={pages}>
        {(saved) => (
          <DragList
            hint={t('orderHint')}
            items={saved
              .map(({ id, title }) => ({ key: id, title }))
              .sort((one, other) => order.indexOf(one.key) - order.indexOf(other.key))}
            onReorder={reorder}
          />
        )}
      </QueryView>
    </Screen>
  );
}
