import { createContext, use, useMemo, type ReactNode } from 'react';
import { themes, type ColorScheme, type Theme } from './theme';

const ActiveThemeContext = createContext(themes.dark);

interface Props {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Sets the theme of a subtree. Camera and photo screens nest one to stay dark. */
export function ThemeProvider({ colorScheme, children }: Props) {
  return <ActiveThemeContext value={themes[colorScheme]}>{children}</ActiveThemeContext>;
}

export function useTheme(): Theme {
  return use(ActiveThemeContext);
}

export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
