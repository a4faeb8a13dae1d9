import { orderOfficials } from '@belfry/core/officials/staffApi';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { DragList } from '@/components/DragList';
import { Screen } from '@/components/Screen';
import { useApiAction } from '@/hooks/useApi';
import { useStrings } from '@/hooks/useStrings';
import { confirm } from '@/store/confirmStore';
import { useCouncil } from '../staff.service';
import { editorStrings } from './strings';

export function CouncilOrderScreen(): ReactNode {
  const t = useStrings(editorStrings);
  const { mutate } = useApiAction(orderOfficials);
  // The order on its way to the server, which the list follows meanwhile.
  const [wanted, setWanted] = useState<string[]>([]);
  const items = useCouncil()
    .filter(({ active }) => active)
    .sort((one, other) => wanted.indexOf(one.id) - wanted.indexOf(other.id))
    .map(({ id, name, role }) => ({ key: id, title: name, subtitle: role }));

  function reorder(ids: string[]): void {
    setWanted(ids);
    mutate({ body: { ids } }, { onSettled: () => setWanted([]) });
  }

  async function orderByRole(): Promise<void> {
    if (await confirm({ title: t('byRoleTitle'), body: t('byRoleBody'), action: t('byRole') })) reorder([]);
  }

  return (
    <Screen
      title={t('order')}
      back="/staff/officials"
      backInPane
      scroll={false}
      actions={<Button kind="secondary" label={t('byRole')} onPress={orderByRole} />}
    >
      <DragList items={items} onReorder={reorder} hint={t('orderHint')} />
    </Screen>
  );
}
