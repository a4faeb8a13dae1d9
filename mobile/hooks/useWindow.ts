import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { BROWSER_TEXT_SCALE, WIDE_WINDOW } from '@/constants/layout';

/** How much the reader has enlarged text: 2 at 200%. */
export const useTextScale = (): number => useWindowDimensions().fontScale * BROWSER_TEXT_SCALE;

/** Whether there is room for a sidebar and two panes, at the reader's text size. */
export const useIsWide = (): boolean =>
  useWindowDimensions().width >= WIDE_WINDOW * Math.max(1, useTextScale());

/** The width of a phone that is drawn inside the window. */
export const FrameWidth = createContext<number | undefined>(undefined);

/** At the usual text size, a narrower screen would not hold a word like "Défibrillateurs" between two icons. */
const CRAMPED_BELOW = 240;

/** Whether the text is so large for the screen that columns and ornaments must give up their room. Text never does. */
export function useIsCramped(): boolean {
  const { width } = useWindowDimensions();
  return (useContext(FrameWidth) ?? width) < CRAMPED_BELOW * useTextScale();
}
