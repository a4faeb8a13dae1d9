import { useFocusEffect } from 'expo-router';
import { useCallback, useContext, type ComponentProps, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTown } from '@/hooks/useConfig';
import { useScreenFocus } from '@/hooks/useFocus';
import { themedStyles } from '@/hooks/useTheme';
import { useIsCramped } from '@/hooks/useWindow';
import { Stack } from './Layout';
import { ScreenHeader, ScreenKind, useColumnStyle, type HeaderProps } from './ScreenHeader';
import { ScrollArea } from './ScrollArea';

/** The padding of whatever scrolls in a screen. It ends clear of the home bar. */
export function useContentStyle(): object[] {
  const { bottom } = useSafeAreaInsets();
  return [useColumnStyle(), { paddingTop: 16, paddingBottom: 24 + bottom }];
}

export function Scroller({ children, ...rest }: ComponentProps<typeof ScrollArea>): ReactNode {
  return (
    <ScrollArea contentContainerStyle={useContentStyle()} {...rest}>
      <Stack>{children}</Stack>
    </ScrollArea>
  );
}

function useDocumentTitle(title: string): void {
  const town = useTown().name || 'Belfry';
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = title && title !== town ? `${title} · ${town}` : town;
    }, [title, town]),
  );
}

interface Props extends HeaderProps {
  children: ReactNode;
  /** False when the child scrolls by itself (a QueryList) or fills the screen (a map). */
  scroll?: boolean;
  /** In place of the usual header. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ children, scroll = true, header, footer, ...headerProps }: Props): ReactNode {
  const styles = useStyles();
  const column = useColumnStyle();
  const isPage = useContext(ScreenKind) === 'page';
  const { bottom } = useSafeAreaInsets();
  useDocumentTitle(headerProps.title);
  const content = useContentStyle();
  // In very large text, a header and a footer that stayed in place would leave no room to read or to type.
  const pinned = !useIsCramped() || !scroll;
  const top = header ?? <ScreenHeader {...headerProps} />;
  const foot = footer && (
    <View style={[styles.footer, { paddingBottom: 12 + bottom }]}>
      <Stack gap={8} style={column}>
        {footer}
      </Stack>
    </View>
  );
  return (
    <View ref={useScreenFocus()} style={[styles.fill, isPage && styles.page]}>
      {pinned && top}
      {scroll ? (
        <ScrollArea style={styles.fill} contentContainerStyle={styles.stretched}>
          {!pinned && top}
          <Stack style={[content, styles.stretched]}>{children}</Stack>
          {!pinned && foot}
        </ScrollArea>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {pinned && foot}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  stretched: { flexGrow: 1 },
  page: { backgroundColor: colours.page },
  footer: {
    paddingTop: 12,
    backgroundColor: colours.surface,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
}));
