import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { BELFRY_BLUE, paletteFor, type Palette } from '@/constants/theme';

export const PaletteContext = createContext<Palette>(paletteFor('light', BELFRY_BLUE));

export const useColours = (): Palette => useContext(PaletteContext);

/** A style sheet that follows the theme: `const useStyles = themedStyles((colours) => ({ … }))`. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Palette) => Styles,
): () => Styles {
  const sheets = new WeakMap<Palette, Styles>();
  return function useStyles() {
    const colours = useColours();
    const sheet = sheets.get(colours) ?? StyleSheet.create(build(colours));
    sheets.set(colours, sheet);
    return sheet;
  };
}
