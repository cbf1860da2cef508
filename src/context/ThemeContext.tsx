import {createContext, useContext, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';

import {DARK_COLORS, LIGHT_COLORS, type Colors} from '../theme';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const LIGHT_THEME: Theme = {scheme: 'light', colors: LIGHT_COLORS};
const DARK_THEME: Theme = {scheme: 'dark', colors: DARK_COLORS};

const ThemeContext = createContext(LIGHT_THEME);

type ThemeProviderProps = PropsWithChildren<{preference: 'system' | Theme['scheme']}>;

export function ThemeProvider({preference, children}: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

const styleCaches = {light: new WeakMap<object, unknown>(), dark: new WeakMap<object, unknown>()};

/** Returns `createStyles(colors)`, which is computed once for each colour scheme. */
export function useStyles<Styles>(createStyles: (colors: Colors) => Styles): Styles {
  const {scheme, colors} = useTheme();
  const cache = styleCaches[scheme];
  if (!cache.has(createStyles)) {
    cache.set(createStyles, createStyles(colors));
  }
  return cache.get(createStyles) as Styles;
}
