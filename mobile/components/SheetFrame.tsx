import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, GUTTER, radius } from '@/constants/layout';
import { commonStrings } from '@/constants/strings';
import { useFocusReturn, useStepFocus } from '@/hooks/useFocus';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { useIsCramped } from '@/hooks/useWindow';
import { IconButton } from './Button';
import { Inline } from './Layout';
import { ScrollArea } from './ScrollArea';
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
  // A long title must not push the buttons out of reach: it is cut short or, in very large text, scrolls away.
  const pinned = !useIsCramped();
  useFocusReturn();
  const header = (
    <Inline style={styles.header}>
      <Heading variant="header" grow numberOfLines={pinned ? 5 : undefined}>
        {title}
      </Heading>
      <IconButton icon="close" label={t('close')} style={styles.close} onPress={onClose} />
    </Inline>
  );
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, centred && styles.centred]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View ref={useStepFocus(title)} style={[styles.sheet, centred && styles.floating]}>
          {pinned && header}
          {/* With Close inside it, a keyboard needs no stop of its own to scroll it. */}
          <ScrollArea {...(!pinned && { tabIndex: undefined })}>
            {!pinned && header}
            <View style={[styles.content, { paddingBottom: 20 + bottom }]}>{children}</View>
          </ScrollArea>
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
    overflow: 'hidden',
    backgroundColor: colours.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  floating: { maxWidth: 560, borderRadius: radius.sheet },
  header: { paddingLeft: GUTTER + 4, paddingRight: 10, paddingTop: 12, paddingBottom: 4 },
  close: { alignSelf: 'flex-start' },
  content: { paddingHorizontal: GUTTER + 4, paddingTop: 4, gap: 12 },
}));
