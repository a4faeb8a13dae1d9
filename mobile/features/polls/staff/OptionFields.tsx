import { FEWEST_OPTIONS, MOST_OPTIONS } from '@belfry/core/polls/api';
import type { pollInput } from '@belfry/core/polls/staffApi';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Inline, Stack } from '@/components/Layout';
import type { FormOf } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { pollStaffStrings } from './strings';

export function OptionFields({ form }: { form: FormOf<typeof pollInput> }): ReactNode {
  const t = useStrings(pollStaffStrings);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'options' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Inline key={id} gap={4} style={styles.option}>
          <Stack grow>
            <TextField
              form={form}
              name={`options.${index}.label`}
              label={t('option', { number: index + 1 })}
            />
          </Stack>
          {fields.length > FEWEST_OPTIONS && (
            <IconButton
              icon="close"
              colour="muted"
              label={t('removeOption', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          )}
        </Inline>
      ))}
      {fields.length < MOST_OPTIONS && (
        <Inline>
          <Button kind="secondary" icon="add" label={t('addOption')} onPress={() => append({ label: '' })} />
        </Inline>
      )}
      <NumberField form={form} name="maxChoices" label={t('maxChoices')} />
    </>
  );
}

const styles = StyleSheet.create({ option: { alignItems: 'flex-end' } });
