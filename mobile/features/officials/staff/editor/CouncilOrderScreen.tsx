import { orderOfficials } from '@belfry/core/officials/staffApi';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { DragList } from '@/components/DragList';
import { Screen } from '@/components/Screen';
import { useSavedOrder } from '@/components/staff/useSavedOrder';
import { useStrings } from '@/hooks/useStrings';
import { confirm } from '@/store/confirmStore';
import { useCouncil } from '../staff.service';
import { editorStrings } from './strings';

export function CouncilOrderScreen(): ReactNode {
  const t = useStrings(editorStrings);
  const order = useSavedOrder(
    orderOfficials,
    useCouncil()
      .filter(({ active }) => active)
      .map(({ id, name, role }) => ({ key: id, title: name, subtitle: role })),
  );

  async function orderByRole(): Promise<void> {
    if (await confirm({ title: t('byRoleTitle'), body: t('byRoleBody'), action: t('byRole') }))
      order.onReorder([]);
  }

  return (
    <Screen
      title={t('order')}
      back="/staff/officials"
      backInPane
      scroll={false}
      actions={<Button kind="secondary" label={t('byRole')} onPress={orderByRole} />}
    >
      <DragList hint={t('orderHint')} {...order} />
    </Screen>
  );
}
