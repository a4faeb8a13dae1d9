import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, GUTTER, radius } from '@/constants/layout';
import { commonStrings } from '@/constants/strings';
import { useFocusReturn } from '@/hooks/useFocus';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { IconButton } from './Button';
import { Inline } from './Layout';
import { Heading } from './Text';

export interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** The look of a sheet: from the bottom on a phone, centred in a wide window. Screens use `Sheet`. */
export function SheetFrame({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  const centred = useWindowDimensions().width > COLUMN_WIDTH;
  const { bottom } = useSafeAreaInsets();
  useFocusReturn();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, centred && styles.centred]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, centred && styles.floating]}>
          <Inline style={styles.header}>
            {/* It does not scroll, so a long name in large text would push the buttons out of reach. */}
            <Heading variant="header" grow numberOfLines={5}>
              {title}
            </Heading>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Inline>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: 20 + bottom }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim, justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxHeight: '90%',
    backgroundColor: colours.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  floating: { maxWidth: 560, borderRadius: radius.sheet },
  header: { paddingLeft: GUTTER + 4, paddingRight: 10, paddingTop: 12, paddingBottom: 4 },
  content: { paddingHorizontal: GUTTER + 4, paddingTop: 4, gap: 12 },
}));
