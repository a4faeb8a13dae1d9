import type { Dish } from '@belfry/core/canteen/api';
import { allergenName, allergenNames, courseKeys, courseNames, type Course } from '@belfry/core/canteen/menu';
import type { menuInput } from '@belfry/core/canteen/staffApi';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { MultiChoiceField } from '@/components/form/ChoiceFields';
import { TextField } from '@/components/form/TextField';
import { Inline, Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { OptionSheet } from '@/components/Select';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { commonStrings } from '@/constants/strings';
import type { FormOf } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { menusEditorStrings } from './strings';

interface Props {
  form: FormOf<typeof menuInput>;
}

export const blankDish = (course: Course): Dish => ({ name: '', course, allergens: [] });

function DishField({ form, index }: Props & { index: number }): ReactNode {
  const t = useStrings(menusEditorStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const dish = useWatch({ control: form.control, name: 'dishes' })[index];
  const allergens = dish?.allergens ?? [];
  const label = dish?.course ? courseNames[dish.course][language] : t('dish', { number: index + 1 });
  const options = [...new Set([...allergenNames.keys(), ...allergens])].map((value) => ({
    value,
    label: allergenName(value, language),
  }));
  return (
    <Stack gap={0}>
      <TextField form={form} name={`dishes.${index}.name`} label={label} />
      <Inline wrap gap={6}>
        <Button
          kind="plain"
          icon="warning-outline"
          label={t('allergens')}
          aria-label={t('allergensOf', { dish: label })}
          onPress={() => setOpen(true)}
        />
        {allergens.map((allergen) => (
          <Pill key={allergen} tone="warning" label={allergenName(allergen, language)} />
        ))}
      </Inline>
      {open && (
        <Sheet title={dish?.name || label} onClose={() => setOpen(false)}>
          <MultiChoiceField
            form={form}
            name={`dishes.${index}.allergens`}
            label={t('allergens')}
            options={options}
          />
          <Button label={common('done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </Stack>
  );
}

export function DishFields({ form }: Props): ReactNode {
  const t = useStrings(menusEditorStrings);
  const language = useLanguage();
  const [adding, setAdding] = useState(false);
  const dishes = useFieldArray({ control: form.control, name: 'dishes' });
  return (
    <>
      {dishes.fields.map(({ id }, index) => (
        <DishField key={id} form={form} index={index} />
      ))}
      <Inline wrap>
        <Button kind="secondary" icon="add" label={t('addDish')} onPress={() => setAdding(true)} />
        <Text variant="caption" colour="muted">
          {t('dishesHint')}
        </Text>
      </Inline>
      {adding && (
        <OptionSheet<Course>
          label={t('addDish')}
          options={courseKeys.map((value) => ({ value, label: courseNames[value][language] }))}
          value={undefined}
          onChange={(course) => dishes.append(blankDish(course))}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
