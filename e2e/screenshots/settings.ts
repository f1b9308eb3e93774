import path from 'node:path';
import { z } from 'zod';
import { type VariantName, VARIANTS } from '../screens/variants';

const ALL_VARIANT_NAMES = Object.keys(VARIANTS) as VariantName[];

export const outputDirectory = path.resolve(process.env.SCREENSHOT_DIRECTORY ?? 'screenshots');

export const variantNames = z
  .array(z.enum(ALL_VARIANT_NAMES))
  .parse(process.env.SCREENSHOT_VARIANTS?.split(',') ?? ALL_VARIANT_NAMES);
