import { endAllSessions } from '@belfry/core/auth/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Inline } from '@/components/Layout';
import { Row } from '@/components/Row';
import { useApiAction } from '@/hooks/useApi';
import { useStrings } from '@/hooks/useStrings';
import { forgetSession, signOut } from '@/services/session.service';
import { useUser } from '@/store/sessionStore';
import { settingsStrings } from './strings';

export function AccountSection(): ReactNode {
  const t = useStrings(settingsStrings);
  const user = useUser();
  const everywhere = useApiAction(endAllSessions, { onSuccess: forgetSession });
  if (!user)
    return (
      <Row
        icon="person-outline"
        title={t('signIn')}
        subtitle={t('signInHint')}
        onPress={() => router.push('/sign-in')}
      />
    );
  return (
    <>
      {user.role === 'staff' && (
        <Row
          icon="briefcase-outline"
          title={t('console')}
          subtitle={t('consoleHint')}
          onPress={() => router.push('/staff')}
        />
      )}
      <Row icon="person-outline" title={user.email} subtitle={t(user.role)}>
        <Inline wrap spread style={styles.actions}>
          <Button kind="secondary" label={t('signOut')} onPress={signOut} />
          <Button
            kind="plain"
            label={t('signOutEverywhere')}
            busy={everywhere.isPending}
            onPress={() => everywhere.mutate({})}
          />
        </Inline>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: 6 } });
