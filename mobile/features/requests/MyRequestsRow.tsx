import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { useStrings } from '@/hooks/useStrings';
import { useMyRequests } from './requests.service';
import { requestsStrings } from './strings';

/** The way to My requests, once this device has any. */
export function MyRequestsRow(): ReactNode {
  const t = useStrings(requestsStrings);
  if (!useMyRequests().data?.length) return null;
  return (
    <Row
      icon="file-tray-full-outline"
      title={t('myRequests')}
      subtitle={t('follow')}
      onPress={() => router.push('/my-requests')}
    />
  );
}
