import type { FeatureChoices } from '@belfry/core/config/choices';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/Button';
import { Field, useField } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { iconNamed } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import type { ApiForm } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { tileIcons } from './icons';
import { featureStrings } from './strings';

export function TileFields({ form, isLink }: { form: ApiForm<FeatureChoices>; isLink: boolean }): ReactNode {
  const t = useStrings(featureStrings);
  const language = useLanguage();
  const { field, frame } = useField({ form, name: 'icon', label: t('icon') });
  return (
    <>
      <TextField form={form} name="names.en" label={t('nameEn')} />
      <TextField form={form} name="names.fr" label={t('nameFr')} />
      {isLink && <TextField form={form} name="url" kind="url" label={t('url')} hint={t('linkHint')} />}
      <Field {...frame}>
        <Inline wrap gap={2} role="radiogroup" aria-label={frame.label}>
          {tileIcons.map(([icon, name]) => (
            <IconButton
              key={icon}
              role="radio"
              aria-checked={icon === field.value}
              filled={icon === field.value}
              icon={iconNamed(icon)}
              colour="neutral"
              label={name[language]}
              onPress={() => field.onChange(icon)}
            />
          ))}
        </Inline>
      </Field>
    </>
  );
}
