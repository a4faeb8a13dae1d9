import { binColours, rotasManifestOf, type RotasKey } from '@belfry/core/rotas/api';
import { staffRotas } from '@belfry/core/rotas/staffApi';
import type { ReactNode } from 'react';
import { ChoiceField } from '@/components/form/ChoiceFields';
import { PositionField } from '@/components/form/PositionField';
import { TextField } from '@/components/form/TextField';
import { TimeRangeFields } from '@/components/form/TimeRangeFields';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { useSection } from '@/components/staff/section';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { BinSquare } from '../BinSquare';
import { RecurrenceFields, type RotaForm } from './RecurrenceFields';
import { useZoneOptions, type ListProps } from './staffRotas.service';
import { rotasStaffStrings } from './strings';
import { useRecurrenceText } from './useRecurrenceText';

function RoundFields({ form, feature }: { form: RotaForm; feature: RotasKey }): ReactNode {
  const t = useStrings(rotasStaffStrings);
  const zones = [{ value: null, label: t('wholeTown') }, ...useZoneOptions(feature)];
  const colours = binColours.map((value) => ({ value, label: t(value) }));
  return (
    <>
      <ChoiceField form={form} name="colour" label={t('colour')} options={colours} />
      {zones.length > 1 && <ChoiceField form={form} name="zoneId" label={t('zone')} options={zones} />}
      <RecurrenceFields form={form} />
      <TextField form={form} name="note" kind="text" label={t('note')} hint={t('roundNoteHint')} optional />
    </>
  );
}

function DutyFields({ form }: { form: RotaForm }): ReactNode {
  const t = useStrings(rotasStaffStrings);
  return (
    <>
      <TextField form={form} name="address" label={t('address')} optional />
      <TextField form={form} name="phone" kind="phone" label={t('phone')} optional />
      <TimeRangeFields
        form={form}
        from={{ name: 'startTime', label: t('starts') }}
        to={{ name: 'endTime', label: t('ends') }}
      />
      <RecurrenceFields form={form} />
      <TextField form={form} name="note" kind="text" label={t('note')} hint={t('dutyNoteHint')} optional />
      <PositionField form={form} label={t('position')} optional compact />
    </>
  );
}

export function RotasEditor({ toolbar, ...list }: ListProps): ReactNode {
  const t = useStrings(rotasStaffStrings);
  const language = useLanguage();
  const describeRecurrence = useRecurrenceText();
  const { icon } = useSection();
  const { feature } = list.scope;
  const { shape, texts } = rotasManifestOf(feature);
  const isDuty = shape === 'duty';
  return (
    <ContentEditor
      {...list}
      resource={staffRotas}
      toolbar={
        <>
          {toolbar}
          <ImportExport feature={feature} only={isDuty ? 'export' : undefined} />
        </>
      }
      texts={{
        add: texts.add[language],
        empty: texts.empty[language],
        emptyHint: t(isDuty ? 'noDutiesHint' : 'noRoundsHint'),
      }}
      sectionOf={isDuty ? undefined : ({ zoneName }) => zoneName ?? t('wholeTown')}
      row={(rota) => ({
        title: rota.name,
        icon,
        leading: isDuty ? undefined : <BinSquare colour={rota.colour} icon={icon} />,
        subtitle: [describeRecurrence(rota), isDuty && `${rota.startTime}–${rota.endTime}`],
      })}
      blank={{
        name: '',
        zoneId: null,
        colour: 'grey',
        repeats: 'weekly',
        everyWeeks: 2,
        ...(isDuty && { startTime: '20:00', endTime: '08:00' }),
      }}
      fields={(form) => (
        <>
          <TextField form={form} name="name" label={texts.name[language]} />
          {isDuty ? <DutyFields form={form} /> : <RoundFields form={form} feature={feature} />}
        </>
      )}
    />
  );
}
