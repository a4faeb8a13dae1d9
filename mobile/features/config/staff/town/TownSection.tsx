import { townChanges, type TownChanges } from '@belfry/core/config/town';
import type { ReactNode } from 'react';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { FileField } from '@/components/staff/FileField';
import { useSection } from '@/components/staff/section';
import { useStrings } from '@/hooks/useStrings';
import { useEditor } from '../draft/editor';
import { useLiveForm } from '../draft/useLiveForm';
import { Workbench } from '../draft/Workbench';
import { Panel } from '../Panel';
import { ClosedDaysFields } from './ClosedDaysFields';
import { ColourFields } from './ColourFields';
import { HallFields } from './HallFields';
import { RetentionPanel } from './RetentionPanel';
import { townStrings } from './strings';

function TownForm(): ReactNode {
  const t = useStrings(townStrings);
  const { edited, edit } = useEditor();
  const { setUp, lat, lng, ...details } = edited.town;
  const initial = { ...details, lat: lat ?? undefined, lng: lng ?? undefined };
  const form = useLiveForm<TownChanges>(townChanges, initial, (town) => edit({ town }));
  return (
    <>
      <Panel title={t('identity')}>
        <TextField form={form} name="name" label={t('name')} />
        <FileField form={form} name="crestUrl" kind="image" feature={undefined} label={t('crest')} optional />
        <ColourFields form={form} />
      </Panel>
      <Panel title={t('hall')}>
        <HallFields form={form} />
      </Panel>
      <Panel title={t('workingDays')}>
        <ClosedDaysFields form={form} />
      </Panel>
      <RetentionPanel form={form} />
    </>
  );
}

function TownScreen(): ReactNode {
  return (
    <Screen title={useSection().title} back="/staff">
      <TownForm key={useEditor().edition} />
    </Screen>
  );
}

export function TownSection(): ReactNode {
  return (
    <Workbench>
      <TownScreen />
    </Workbench>
  );
}
