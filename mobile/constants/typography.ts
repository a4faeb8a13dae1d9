import { Platform, type TextStyle } from 'react-native';
import { BROWSER_TEXT_SCALE } from './layout';

const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, system-ui, sans-serif',
});

const face = (size: number, lineHeight: number, fontWeight: TextStyle['fontWeight']): TextStyle => ({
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

/** What `maxFontSizeMultiplier` does on a phone, for a browser, which ignores it. */
export function limitedFace(variant: TextVariant, most?: number | null): TextStyle | undefined {
  if (!most || most >= BROWSER_TEXT_SCALE) return undefined;
  const { fontSize = 0, lineHeight = 0 } = typography[variant];
  const share = most / BROWSER_TEXT_SCALE;
  return { fontSize: fontSize * share, lineHeight: lineHeight * share };
}
