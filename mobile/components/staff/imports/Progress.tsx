import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles, useColours } from '@/hooks/useTheme';
import { Inline, Stack } from '../../Layout';
import { Text } from '../../Text';
import type { Import } from './import.service';
import { importStrings } from './strings';

/** The bar follows the upload; then the label says what the server is doing. */
export function Progress({ step, sent }: NonNullable<Import['progress']>): ReactNode {
  const t = useStrings(importStrings);
  const styles = useStyles();
  const percent = Math.round(sent * 100);
  const label = sent < 1 ? t('sending', { percent }) : t(step);
  return (
    <Stack
      gap={8}
      role="progressbar"
      aria-label={label}
      aria-valuenow={sent < 1 ? percent : undefined}
      style={styles.progress}
    >
      <Inline>
        <ActivityIndicator aria-hidden size={18} color={useColours().action} />
        <Text variant="small" grow>
          {label}
        </Text>
      </Inline>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  progress: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  track: { borderRadius: radius.pill, backgroundColor: colours.neutralTint },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colours.action },
}));
