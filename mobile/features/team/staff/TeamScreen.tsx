import {
  addColleague,
  getColleague,
  listTeam,
  removeColleague,
  staffMailTopics,
  updateColleague,
} from '@belfry/core/team/api';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/Avatar';
import { Fact } from '@/components/Fact';
import { MultiChoiceField } from '@/components/form/ChoiceFields';
import { TextField } from '@/components/form/TextField';
import { Pill } from '@/components/Pill';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { useStrings } from '@/hooks/useStrings';
import { useUser } from '@/store/sessionStore';
import { teamStrings } from './strings';

const team = {
  list: listTeam,
  find: getColleague,
  create: addColleague,
  update: updateColleague,
  remove: removeColleague,
};

export function TeamScreen(): ReactNode {
  const t = useStrings(teamStrings);
  const me = useUser();
  return (
    <ContentEditor
      resource={team}
      searchable={false}
      texts={{
        add: t('add'),
        empty: t('empty'),
        emptyHint: t('emailHint'),
        deleteWarning: t('deleteWarning'),
      }}
      row={({ id, displayName, email }) => ({
        leading: <Avatar name={displayName || email} />,
        title: displayName || email,
        subtitle: displayName && email,
        trailing: id === me?.id && <Pill label={t('you')} />,
      })}
      blank={{ email: '', displayName: '', mailTopics: [] }}
      fields={(form, colleague) => (
        <>
          {colleague ? (
            <Fact icon="mail-outline" text={colleague.email} />
          ) : (
            <TextField form={form} name="email" kind="email" label={t('email')} hint={t('emailHint')} />
          )}
          <TextField form={form} name="displayName" label={t('name')} optional />
          <MultiChoiceField
            form={form}
            name="mailTopics"
            label={t('mailTopics')}
            options={staffMailTopics.map((value) => ({ value, label: t(value) }))}
          />
        </>
      )}
    />
  );
}
