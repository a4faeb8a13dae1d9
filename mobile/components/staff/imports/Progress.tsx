import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles, useColours } from '@/hooks/useTheme';
import { Inline, Stack } from '../../Layout';
import { Text } from '../../Text';
import type { Import } from './import.service';
import { importStrings } from './strings';

/** The bar follows the upload, then the rows that the server has read, then those that it has saved. */
export function Progress({ step, sent, done, total }: NonNullable<Import['progress']>): ReactNode {
  const t = useStrings(importStrings);
  const styles = useStyles();
  const { number } = useFormats();
  const percent = Math.round(100 * (total > 0 ? done / total : sent));
  const beforeRows = sent < 1 ? t('sending', { percent }) : t('opening');
  const label = total > 0 ? t(step, { done: number(done), total: number(total) }) : beforeRows;
  return (
    <Stack gap={8} role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.progress}>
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
