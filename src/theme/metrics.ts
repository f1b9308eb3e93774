export const spacing = {
  /** Margin at the left and right screen edges. */
  screen: 20,
  /** Gap between sections or form fields. */
  section: 18,
  /** Padding inside a card. */
  card: 14,
  /** Gap between cards. */
  list: 10,
};

export const radii = { tile: 12, input: 14, card: 16, sheet: 24, pill: 999 };

export const MIN_TOUCH_TARGET_SIZE = 44;
