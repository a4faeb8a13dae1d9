import { useWindowDimensions } from 'react-native';
import { BROWSER_TEXT_SCALE, WIDE_WINDOW } from '@/constants/layout';

/** How much the reader has enlarged text: 2 at 200%. */
export const useTextScale = (): number => useWindowDimensions().fontScale * BROWSER_TEXT_SCALE;

/** Whether there is room for a sidebar and two panes, at the reader's text size. */
export const useIsWide = (): boolean =>
  useWindowDimensions().width >= WIDE_WINDOW * Math.max(1, useTextScale());

/** How far text can be enlarged with its words still whole, if at its usual size they need a window this wide. */
export const useScaleThatFits = (needed: number): number => Math.max(1, useWindowDimensions().width / needed);
