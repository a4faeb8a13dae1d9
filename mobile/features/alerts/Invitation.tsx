import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Inline } from '@/components/Layout';
import { Row } from '@/components/Row';
import { useStrings } from '@/hooks/useStrings';
import { notifier } from '@/services/notifications/notifier';
import { useNotifyPermission, wayToAllow } from '@/services/notifications/permission';
import { savedStore } from '@/store/savedStore';
import { alertStrings } from './strings';

const useDeclined = savedStore('alertInvitation', { declined: false });

/** A phone puts its question only once, so the app first says what it is for, and waits for a yes. */
export function Invitation(): ReactNode {
  const t = useStrings(alertStrings);
  const permission = useNotifyPermission();
  const { declined } = useDeclined();
  const allow = permission === 'unasked' && wayToAllow(permission);
  if (!allow || declined || notifier.inPage) return null;
  return (
    <Row icon="notifications-outline" title={t('alerts')} subtitle={t('invitation')}>
      <Inline wrap gap={16}>
        <Button {...allow} />
        <Button kind="plain" label={t('notNow')} onPress={() => useDeclined.setState({ declined: true })} />
      </Inline>
    </Row>
  );
}
