import type { ComponentProps, ReactNode } from 'react';
import { useStrings } from '@/hooks/useStrings';
import { notifier } from '@/services/notifications/notifier';
import { askToNotify, useNotifyPermission, wayToAllow } from '@/services/notifications/permission';
import { notificationStrings } from '@/services/notifications/strings';
import { Banner } from './Banner';
import { Switch } from './Switch';

function Caveat(): ReactNode {
  const t = useStrings(notificationStrings);
  const permission = useNotifyPermission();
  if (notifier.inPage) return <Banner tone="neutral" text={t('onlyWhileOpen')} />;
  if (!permission || permission === 'granted') return null;
  return <Banner tone="warning" text={t('remindersOff')} action={wayToAllow(permission)} />;
}

/** A switch for a local reminder. It asks for the permission, and says so when the reminder may not show. */
export function ReminderSwitch({ onChange, ...props }: ComponentProps<typeof Switch>): ReactNode {
  function change(wanted: boolean): void {
    onChange(wanted);
    if (wanted) void askToNotify();
  }
  return (
    <>
      <Switch {...props} onChange={change} />
      {props.value && <Caveat />}
    </>
  );
}
