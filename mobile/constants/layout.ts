import { Platform } from 'react-native';
import { moderateScale } from 'react-native-size-matters';

export const radius = { sheet: 28, large: 24, medium: 16, small: 12, tiny: 8, pill: 999 } as const;

/** 16, and a little less on a narrow phone. Unclamped, a desktop window would make it 37. */
export const GUTTER = Math.round(Math.min(16, moderateScale(16, 1)));
export const TOUCH_TARGET = 44;
/** Resident screens stay a centred column of this width. */
export const COLUMN_WIDTH = 640;
/** From here, the staff console has a sidebar and two panes. */
export const WIDE_WINDOW = 900;

/** Phones enlarge text by themselves. In a browser, the reader's choice of size has to be applied by hand. */
export const BROWSER_TEXT_SCALE =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 || 1 : 1;
