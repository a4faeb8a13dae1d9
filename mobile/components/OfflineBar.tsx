import type { ReactNode } from 'react';
import { commonStrings } from '@/constants/strings';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

export function OfflineBar(): ReactNode {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  if (useOnline()) return null;
  return (
    <Inline wrap role="status" aria-live="polite" style={styles.bar}>
      <Icon name="cloud-offline-outline" size={16} colour="warning" />
      <Text variant="tile" colour="warning">
        {t('offline')}
      </Text>
    </Inline>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { justifyContent: 'center', padding: 6, backgroundColor: colours.warningTint },
}));
