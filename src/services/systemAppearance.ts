export interface SystemAppearance {
  /** Sets the colour scheme of the system's views inside the app, such as pickers and menus. */
  setColorScheme(colorScheme: 'light' | 'dark' | 'system'): void;
}
