import { GENERATED_ICONS } from './builtInIcons.generated';

/** The side of the square SVG viewBox that an icon's paths are drawn in. */
export const ICON_VIEW_BOX_SIZE = 512;

export type BuiltInIconKey = keyof typeof GENERATED_ICONS;

export interface BuiltInIcon {
  /** The visual hash of `paths` rendered black on white. */
  hash: string;
  /** Fill-only SVG path data. Each entry is a `<path>` element of its own. */
  paths: string[];
}

export const BUILT_IN_ICONS: Record<BuiltInIconKey, BuiltInIcon> = GENERATED_ICONS;

/** In display order. */
export const BUILT_IN_ICON_KEYS = Object.keys(BUILT_IN_ICONS) as BuiltInIconKey[];

export function isBuiltInIconKey(value: unknown): value is BuiltInIconKey {
  return BUILT_IN_ICON_KEYS.some((key) => key === value);
}
