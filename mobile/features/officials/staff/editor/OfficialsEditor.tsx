import { isAway } from '@belfry/core/officials/directory';
import { staffOfficials, type OfficialInput, type StaffOfficial } from '@belfry/core/officials/staffApi';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Inline } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { useSection } from '@/components/staff/section';
import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { toolStrings } from '../tools/strings';
import { ChangeLog } from './ChangeLog';
import { AbsenceFields, MessageFields, ProfileFields, TermFields } from './OfficialFields';
import { editorStrings } from './strings';

const blank: OfficialInput = {
  name: '',
  role: '',
  portfolio: '',
  photoUrl: null,
  email: null,
  handling: 'team',
  keywords: '',
  neighbourhoods: [],
  meetsResidents: null,
  awayFrom: null,
  awayUntil: null,
  coverId: null,
  firstContact: false,
  position: null,
  active: true,
  successorId: null,
};

export function OfficialsEditor(): ReactNode {
  const t = useStrings(editorStrings);
  const tool = useStrings(toolStrings);
  const today = useToday();
  const section = useSection();

  function flagOf(official: StaffOfficial): ReactNode {
    if (!official.active) return <Pill label={tool('left')} />;
    if (!official.email) return <Pill tone="warning" label={t('noAddress')} />;
    return isAway(official, today) && <Pill label={t('away')} />;
  }

  return (
    <ContentEditor
      resource={staffOfficials}
      texts={{
        add: t('add'),
        empty: t('empty'),
        emptyHint: t('emptyHint'),
        deleteWarning: t('deleteWarning'),
      }}
      toolbar={
        <Inline wrap>
          <ImportExport feature="officials" />
          <Button
            kind="secondary"
            icon="swap-vertical-outline"
            label={t('order')}
            onPress={() => section.open('order')}
          />
        </Inline>
      }
      row={(official) => ({
        leading: <Avatar name={official.name} photoUrl={official.photoUrl} />,
        title: official.name,
        subtitle: [official.role, official.firstContact && t('firstContact')],
        trailing: flagOf(official),
      })}
      blank={blank}
      toValues={(official) => ({ ...official, successorId: null })}
      fields={(form, official) => (
        <>
          <ProfileFields form={form} />
          <MessageFields form={form} official={official} />
          <AbsenceFields form={form} official={official} />
          {official && <TermFields form={form} official={official} />}
          {official && <ChangeLog id={official.id} />}
        </>
      )}
    />
  );
}
