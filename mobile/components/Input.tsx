import { useContext, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import { typography } from '@/constants/typography';
import { themedStyles, useColours } from '@/hooks/useTheme';
import { useTextScale } from '@/hooks/useWindow';
import { FieldNote } from './form/fieldNote';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare text box. In a form, use TextField, which adds the label and the error. */
export function Input({ style, ...rest }: InputProps): ReactNode {
  const styles = useInputStyles();
  const { id, text, invalid } = useContext(FieldNote);
  return (
    <TextInput
      aria-describedby={id}
      accessibilityHint={text}
      aria-invalid={invalid}
      placeholderTextColor={useColours().muted}
      style={[styles.box, styles.text, rest.multiline && styles.tall, invalid && styles.invalid, style]}
      {...rest}
    />
  );
}

export function SearchBox({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(value: string): void;
}): ReactNode {
  const styles = useInputStyles();
  // A placeholder cannot wrap, so in large text the label stands above the box.
  const labelAbove = useTextScale() > 1.2;
  return (
    <Stack gap={6}>
      {labelAbove && (
        <Text aria-hidden variant="label" colour="neutral">
          {label}
        </Text>
      )}
      <View style={styles.search}>
        <Input
          role="searchbox"
          aria-label={label}
          placeholder={labelAbove ? undefined : label}
          value={value}
          onChangeText={onChange}
          maxLength={200}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          clearButtonMode="while-editing"
          style={styles.searchBox}
        />
        <View style={styles.lens}>
          <Icon name="search-outline" colour="muted" />
        </View>
      </View>
    </Stack>
  );
}

/** A phone's box grows with its text by itself. */
const growing: object = { fieldSizing: 'content', maxHeight: '45vh' };

export const useInputStyles = themedStyles((colours) => ({
  box: {
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  text: { ...typography.body, color: colours.text },
  tall: { minHeight: 132, textAlignVertical: 'top', ...Platform.select({ web: growing }) },
  invalid: { borderColor: colours.bad },
  search: { justifyContent: 'center' },
  searchBox: { borderRadius: radius.large, paddingLeft: 44 },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
}));
