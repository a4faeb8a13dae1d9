import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { HomeContent } from '@/components/home/HomeContent';
import { HomeHeader } from '@/components/home/HomeHeader';
import { Screen } from '@/components/Screen';
import { useTown } from '@/hooks/useConfig';
import { useHomeLayout } from '@/hooks/useHomeLayout';
import { useStrings } from '@/hooks/useStrings';
import { useUser } from '@/store/sessionStore';
import { homeScreenStrings } from './strings';

function NotSetUp(): ReactNode {
  const t = useStrings(homeScreenStrings);
  if (useUser()?.role !== 'staff') return <Banner text={t('notSetUp')} />;
  return (
    <Banner text={t('notSetUpStaff')} action={{ label: t('setUp'), onPress: () => router.push('/staff') }} />
  );
}

export function HomeScreen(): ReactNode {
  const { name, setUp } = useTown();
  return (
    <Screen title={name} header={<HomeHeader />}>
      {!setUp && <NotSetUp />}
      <HomeContent layout={useHomeLayout()} />
    </Screen>
  );
}
