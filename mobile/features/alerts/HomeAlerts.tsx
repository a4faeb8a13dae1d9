import type { ReactNode } from 'react';
import { AlertBanner } from './AlertBanner';
import { Invitation } from './Invitation';

export function HomeAlerts(): ReactNode {
  return (
    <>
      <AlertBanner />
      <Invitation />
    </>
  );
}
