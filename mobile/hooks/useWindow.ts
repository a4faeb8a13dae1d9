import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { BROWSER_TEXT_SCALE, COLUMN_WIDTH, WIDE_WINDOW } from '@/constants/layout';

/** How much the reader has enlarged text: 2 at 200%. */
export const useTextScale = (): number => useWindowDimensions().fontScale * BROWSER_TEXT_SCALE;

/** Whether there is room for a sidebar and two panes, at the reader's text size. */
export const useIsWide = (): boolean =>
  useWindowDimensions().width >= WIDE_WINDOW * Math.max(1, useTextScale());

/** The width of a phone that is drawn inside the window. */
export const FrameWidth = createContext<number | undefined>(undefined);

/** How wide the screen is for its text: 320 px at 200% hold as many words as 160 px at the usual size. */
export function useRoom(): number {
  const { width } = useWindowDimensions();
  return (useContext(FrameWidth) ?? Math.min(width, COLUMN_WIDTH)) / useTextScale();
}

/** Less room would not hold a word like "Défibrillateurs" between two icons. */
const CRAMPED_BELOW = 240;

/** Whether the text is so large for the screen that columns and ornaments must give up their room. Text never does. */
export const useIsCramped = (): boolean => useRoom() < CRAMPED_BELOW;
