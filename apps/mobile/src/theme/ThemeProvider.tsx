import { createContext, useContext, type ReactNode } from 'react';
import { themeFor, type Look, type Theme } from './theme';

const ThemeContext = createContext(
  themeFor({ scheme: 'light', accentName: 'gold', bitFont: 'serif' }),
);

export const useTheme = () => useContext(ThemeContext);

interface ThemeProviderProps extends Partial<Look> {
  children: ReactNode;
}

/** Keeps whatever it is not given, so `<ThemeProvider scheme="dark">` darkens one subtree. */
export function ThemeProvider({ children, ...changes }: ThemeProviderProps) {
  const outer = useTheme();
  return <ThemeContext value={themeFor({ ...outer, ...changes })}>{children}</ThemeContext>;
}

const sheets = new WeakMap<Theme, WeakMap<object, unknown>>();

function sheetFor<Styles>(theme: Theme, factory: (theme: Theme) => Styles): Styles {
  const ofTheme = sheets.get(theme) ?? new WeakMap<object, unknown>();
  sheets.set(theme, ofTheme);
  if (!ofTheme.has(factory)) ofTheme.set(factory, factory(theme));
  return ofTheme.get(factory) as Styles;
}

/** Runs a module's style factory once for each theme, however many rows ask. */
export function useStyles<Styles>(factory: (theme: Theme) => Styles): Styles {
  return sheetFor(useTheme(), factory);
}
