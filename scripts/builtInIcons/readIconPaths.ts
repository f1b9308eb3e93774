import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const IONICONS_DIRECTORY = join(__dirname, '../../node_modules/ionicons/dist/svg');

/** Returns a filled Ionicon as SVG path data. Throws if it needs more than plain filled paths. */
export function readIconPaths(iconName: string): string[] {
  const svg = readFileSync(join(IONICONS_DIRECTORY, `${iconName}.svg`), 'utf8');
  if (/stroke|transform|fill-rule|<(?!svg|path|circle|\/)/.test(svg)) {
    throw new Error(`Icon is not made of filled paths and circles: iconName=${iconName}`);
  }
  const filledElements = [...svg.matchAll(/<(path|circle) [^>]*>/g)].filter(
    ([element]) => !element.includes('fill="none"'),
  );
  return filledElements.map(([element, tagName]) => {
    const attributes = Object.fromEntries(
      [...element.matchAll(/(\w+)="([^"]*)"/g)].map(([, name, value]) => [name, value]),
    );
    return tagName === 'path'
      ? attributes.d
      : createCirclePath(Number(attributes.cx), Number(attributes.cy), Number(attributes.r));
  });
}

function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0z`;
}
