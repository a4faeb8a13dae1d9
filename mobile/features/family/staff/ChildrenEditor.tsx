import { staffChildren } from '@belfry/core/family/staffApi';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/Avatar';
import { TextField } from '@/components/form/TextField';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { useStrings } from '@/hooks/useStrings';
import { familyStrings } from '../strings';
import { ParentEmailField } from './ParentEmailField';
import { familyStaffStrings } from './strings';

export function ChildrenEditor({ toolbar }: { toolbar: ReactNode }): ReactNode {
  const t = useStrings(familyStaffStrings);
  const family = useStrings(familyStrings);
  return (
    <ContentEditor
      resource={staffChildren}
      at={['children']}
      toolbar={toolbar}
      texts={{
        add: t('addChild'),
        empty: family('noChildren'),
        emptyHint: t('childrenHint'),
        deleteWarning: t('deleteChild'),
      }}
      row={({ firstName, parentEmail, school }) => ({
        leading: <Avatar name={firstName} />,
        title: firstName,
        subtitle: [parentEmail, school],
      })}
      blank={{ firstName: '', parentEmail: '', school: '' }}
      fields={(form) => (
        <>
          <TextField form={form} name="firstName" label={t('firstName')} />
          <ParentEmailField form={form} name="parentEmail" />
          <TextField form={form} name="school" label={t('school')} optional />
        </>
      )}
    />
  );
}
