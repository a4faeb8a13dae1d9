import { isColour } from '@belfry/core/config/town';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, useField } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import { paletteFor } from '@/constants/theme';
import { useStrings } from '@/hooks/useStrings';
import type { TownFormProps } from './HallFields';
import { townStrings } from './strings';
import { swatches } from './swatches';

export function ColourFields({ form }: TownFormProps): ReactNode {
  const t = useStrings(townStrings);
  const label = t('colour');
  const { field } = useField({ form, name: 'colour', label });
  const chosen = String(field.value).trim().toUpperCase();
  const darkened = isColour(chosen) && paletteFor('light', chosen).action !== chosen;
  return (
    <>
      <Field label={label}>
        <Inline wrap role="radiogroup" aria-label={label}>
          {swatches.map(([name, colour]) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(name)}
              aria-checked={colour === chosen}
              style={[styles.swatch, { backgroundColor: colour }]}
              onPress={() => field.onChange(colour)}
            >
              {colour === chosen && <Icon name="checkmark" colour="onHero" />}
            </Touchable>
          ))}
        </Inline>
      </Field>
      <TextField form={form} name="colour" label={t('colourCode')} hint={darkened ? t('darkened') : null} />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
