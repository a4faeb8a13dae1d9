import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import type { ChoiceProps } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Switches between two to four views of one screen. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant={selected ? 'button' : 'label'} colour={selected ? 'action' : 'neutral'} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.large,
    backgroundColor: colours.neutralTint,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    borderRadius: radius.large,
    justifyContent: 'center',
  },
  selected: { backgroundColor: colours.surface, boxShadow: `0 0 0 1px ${colours.border}` },
}));
