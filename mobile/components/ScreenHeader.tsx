import { router } from 'expo-router';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTH, GUTTER, radius, TOUCH_TARGET } from '@/constants/layout';
import { commonStrings } from '@/constants/strings';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { useTextScale } from '@/hooks/useWindow';
import { IconButton } from './Button';
import { Inline, Stack } from './Layout';
import { Heading, Text } from './Text';

/** A screen is a `page` of its own, or one `pane` beside the console's sidebar. */
export const ScreenKind = createContext<'page' | 'pane'>('page');

/** The side margins and width that a screen's header, content and footer share. */
export const useColumnStyle = (): object => useStyles()[useContext(ScreenKind)];

/** The white card at the top of a page. */
export function HeaderCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const kind = useContext(ScreenKind);
  return (
    <View style={kind === 'page' ? styles.card : styles.flat}>
      <Inline style={[styles[kind], styles.row]}>{children}</Inline>
    </View>
  );
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Where Back leads when the screen was opened from a link. False for no Back; a pane has one only with `backInPane`. */
  back?: string | false;
  backInPane?: boolean;
  /** In place of Back's own navigation. */
  onBack?(): void;
  actions?: ReactNode;
}

/** About how wide a title's longest word is, at the usual text size. Only a browser could measure it in time. */
const longestWordWidth = (title: string): number =>
  10 * Math.max(...title.split(/[ -]/).map((word) => word.length));

/** Back, the title and the actions share a line. Each moves to the next rather than break a word of the title. */
export function ScreenHeader({
  title,
  subtitle,
  back = '/',
  backInPane,
  onBack,
  actions,
}: HeaderProps): ReactNode {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  const isPage = useContext(ScreenKind) === 'page';
  const flexBasis = Math.max(isPage ? 120 : 180, longestWordWidth(title)) * useTextScale();
  return (
    <HeaderCard>
      <Inline grow wrap style={styles.lines}>
        {back && (isPage || backInPane) ? (
          <IconButton
            icon="arrow-back"
            label={t('back')}
            style={styles.back}
            onPress={onBack ?? (() => (isPage && router.canGoBack() ? router.back() : router.replace(back)))}
          />
        ) : null}
        <Stack gap={2} style={[styles.titles, { flexBasis }]}>
          <Heading level={1} variant={isPage ? 'header' : 'title'}>
            {title}
          </Heading>
          {subtitle ? (
            <Text variant="caption" colour="muted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {actions && <Inline wrap>{actions}</Inline>}
      </Inline>
    </HeaderCard>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: GUTTER },
  pane: { width: '100%', maxWidth: 1000, paddingHorizontal: 24 },
  card: {
    zIndex: 1,
    paddingVertical: 10,
    backgroundColor: colours.surface,
    borderBottomLeftRadius: radius.large,
    borderBottomRightRadius: radius.large,
    boxShadow: `0 1px 2px ${colours.border}`,
  },
  flat: { paddingTop: 20 },
  row: { minHeight: TOUCH_TARGET },
  back: { marginLeft: -10, marginRight: -4 },
  lines: { rowGap: 4 },
  titles: { flexGrow: 1, flexShrink: 1 },
}));
