import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export function FirstTab(): ReactNode {
  return <Redirect href="/family/children" />;
}
