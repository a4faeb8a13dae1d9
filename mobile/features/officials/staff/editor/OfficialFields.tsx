import { handlings } from '@belfry/core/officials/conversation';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { ChoiceField, SwitchField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateFields';
import { TextField } from '@/components/form/TextField';
import { FileField } from '@/components/staff/FileField';
import { Heading } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import { ColleagueField, NeighbourhoodsField, type FieldsProps } from './CouncilFields';
import { editorStrings } from './strings';

export function ProfileFields({ form }: FieldsProps): ReactNode {
  const t = useStrings(editorStrings);
  return (
    <>
      <TextField form={form} name="name" label={t('name')} />
      <TextField form={form} name="role" label={t('role')} hint={t('roleHint')} />
      <TextField form={form} name="portfolio" label={t('portfolio')} optional />
      <FileField form={form} name="photoUrl" kind="image" feature="officials" label={t('photo')} optional />
      <TextField form={form} name="keywords" label={t('keywords')} hint={t('keywordsHint')} optional />
      <NeighbourhoodsField form={form} />
      <TextField
        form={form}
        name="meetsResidents"
        label={t('meetsResidents')}
        hint={t('meetsResidentsHint')}
        optional
      />
    </>
  );
}

export function MessageFields({ form, official }: FieldsProps): ReactNode {
  const t = useStrings(editorStrings);
  const [email, handling = 'team'] = useWatch({ control: form.control, name: ['email', 'handling'] });
  const changed = email !== official?.email || handling !== official?.handling;
  return (
    <>
      <Heading style={styles.part}>{t('messages')}</Heading>
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('email')}
        hint={t('emailHint')}
        optional={handling === 'team'}
      />
      <ChoiceField
        form={form}
        name="handling"
        label={t('handling')}
        hint={t(`handlingHint_${handling}`)}
        options={handlings.map((value) => ({ value, label: t(`handling_${value}`) }))}
      />
      {changed && official?.email ? <Banner text={t('changeWarning', { email: official.email })} /> : null}
      <SwitchField form={form} name="firstContact" label={t('firstContact')} hint={t('firstContactHint')} />
    </>
  );
}

export function AbsenceFields(props: FieldsProps): ReactNode {
  const t = useStrings(editorStrings);
  return (
    <>
      <Heading style={styles.part}>{t('absence')}</Heading>
      <DateField form={props.form} name="awayFrom" label={t('awayFrom')} optional />
      <DateField form={props.form} name="awayUntil" label={t('awayUntil')} optional />
      <ColleagueField {...props} name="coverId" label={t('cover')} nobody={t('nobody')} />
    </>
  );
}

export function TermFields(props: Required<FieldsProps>): ReactNode {
  const t = useStrings(editorStrings);
  const active = useWatch({ control: props.form.control, name: 'active' });
  return (
    <>
      <Heading style={styles.part}>{t('term')}</Heading>
      <SwitchField form={props.form} name="active" label={t('active')} />
      {props.official.active && !active && (
        <>
          <Banner tone="warning" text={t('leaving')} />
          <ColleagueField {...props} name="successorId" label={t('successor')} nobody={t('team')} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ part: { marginTop: 12 } });
