import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { SignedIn } from '@/components/signIn/SignedIn';
import { useStrings } from '@/hooks/useStrings';
import { settingsStrings } from './strings';

function BackToSettings(): null {
  useEffect(() => router.dismissTo('/settings'), []);
  return null;
}

export function SignInScreen(): ReactNode {
  const t = useStrings(settingsStrings);
  return (
    <SignedIn reason={t('signInHint')}>
      <BackToSettings />
    </SignedIn>
  );
}
