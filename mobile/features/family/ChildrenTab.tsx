import type { ReactNode } from 'react';
import { Avatar } from '@/components/Avatar';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { useStrings } from '@/hooks/useStrings';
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
    />
  );
}
