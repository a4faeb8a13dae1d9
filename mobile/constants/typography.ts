import { Platform, type TextStyle } from 'react-native';
import { BROWSER_TEXT_SCALE } from './layout';

const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, system-ui, sans-serif',
});

type Face = TextStyle & { lineHeight: number };

const face = (size: number, lineHeight: number, fontWeight: TextStyle['fontWeight']): Face => ({
  fontFamily,
  fontWeight,
  fontSize: size * BROWSER_TEXT_SCALE,
  lineHeight: lineHeight * BROWSER_TEXT_SCALE,
});

export const typography = {
  display: face(24, 30, '600'),
  title: face(20, 26, '600'),
  header: face(18, 24, '500'),
  strong: face(16, 22, '600'),
  body: face(16, 23, '400'),
  button: face(14, 20, '600'),
  label: face(14, 20, '500'),
  small: face(14, 20, '400'),
  tile: face(13, 18, '500'),
  caption: face(13, 18, '400'),
  pill: face(12, 16, '600'),
};
export type TextVariant = keyof typeof typography;
