import type { Attribute, Attributes, AttributeValues } from '@belfry/core/attributes/attribute';
import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { commonStrings } from '@/constants/strings';
import type { ApiForm } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { ChoiceField, MultiChoiceField, SwitchField } from '../form/ChoiceFields';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';

interface WithAttributes {
  attributes?: AttributeValues;
}

function AttributeField<Values extends WithAttributes>({
  attribute,
  ...bound
}: {
  form: ApiForm<Values>;
  name: Path<Values>;
  attribute: Attribute;
}): ReactNode {
  const t = useStrings(commonStrings);
  const language = useLanguage();
  const named = { ...bound, label: attribute.label[language], hint: attribute.hint?.[language] };
  const field = { ...named, optional: !attribute.required };
  switch (attribute.type) {
    case 'text':
      return <TextField {...field} kind={attribute.long ? 'text' : 'line'} />;
    case 'number': {
      const label = attribute.unit ? `${field.label}, ${attribute.unit}` : field.label;
      return <NumberField {...field} label={label} kind={attribute.decimal ? 'decimal' : 'whole'} />;
    }
    case 'switch': {
      const options = [true, false].map((value) => ({ value, label: t(value ? 'yes' : 'no') }));
      return attribute.whenOff ? <ChoiceField {...field} options={options} /> : <SwitchField {...named} />;
    }
    default: {
      const Choices = attribute.type === 'choice' ? ChoiceField : MultiChoiceField;
      const options = Object.entries(attribute.choices).map(([value, { label }]) => ({
        value,
        label: label[language],
      }));
      return <Choices {...field} options={options} />;
    }
  }
}

/** The fields that a manifest declares, held in the form's `attributes`. */
export function AttributeFields<Values extends WithAttributes>({
  form,
  attributes,
}: {
  form: ApiForm<Values>;
  attributes: Attributes;
}): ReactNode {
  return Object.entries(attributes).map(([key, attribute]) => (
    <AttributeField key={key} form={form} name={`attributes.${key}` as Path<Values>} attribute={attribute} />
  ));
}
