import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Layout';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import { signOut } from '@/services/session.service';
import { useUser } from '@/store/sessionStore';
import { useChildren } from './family.service';
import { familyStrings } from './strings';

export function ChildrenTab(): ReactNode {
  const t = useStrings(familyStrings);
  const email = useUser()?.email ?? '';
  return (
    <QueryList
      query={useChildren()}
      empty={{ icon: 'people-outline', title: t('noChildren'), hint: t('noChildrenHint', { email }) }}
      renderItem={({ firstName, school }) => (
        <Row leading={<Avatar name={firstName} />} title={firstName} subtitle={school} />
      )}
      footer={
        <Stack gap={0} style={styles.account}>
          <Text variant="caption" colour="muted" centred>
            {t('signedInAs', { email })}
          </Text>
          <Button kind="plain" label={t('signOut')} onPress={signOut} />
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ account: { marginTop: 14 } });
