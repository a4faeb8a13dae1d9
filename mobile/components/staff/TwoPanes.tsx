import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { useIsWide, useTextScale } from '@/hooks/useWindow';
import { EmptyState } from '../EmptyState';
import { useSection } from './section';
import { staffKitStrings } from './strings';

/** A list and its open item, each a `Screen`: side by side at a desk, one at a time on a phone. */
export function TwoPanes({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const styles = useStyles();
  const t = useStrings(staffKitStrings);
  const { icon } = useSection();
  const maxWidth = 440 * useTextScale();
  if (!useIsWide()) return detail || list;
  return (
    <View style={styles.panes}>
      <View style={[styles.list, { maxWidth }]}>{list}</View>
      <View style={styles.detail}>
        {detail || <EmptyState icon={icon} tone="neutral" title={t('pickOne')} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: '45%', borderRightWidth: 1, borderRightColor: colours.border },
  detail: { flex: 1, justifyContent: 'center', backgroundColor: colours.surface },
}));
