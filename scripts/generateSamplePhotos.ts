/** Renders the pictures of the sample home: a Fluent Emoji on a pastel background. */
import { icons } from '@iconify-json/fluent-emoji-flat';
import sharp from 'sharp';
import { HOME_SAMPLE } from '../dev/samples/home';

const BACKGROUND_COLORS = [
  '#f8d9d4',
  '#dae4f8',
  '#d5eddd',
  '#fbeac4',
  '#e8dcf8',
  '#dae4f8',
  '#fbeac4',
  '#e8dcf8',
  '#d4ecf4',
];

function writePhoto(photoName: string, index: number) {
  // An emoji is drawn in a 32-unit square.
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="720" viewBox="-15 -8.8 62 49.6">${icons.icons[photoName].body}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: BACKGROUND_COLORS[index % BACKGROUND_COLORS.length] })
    .jpeg({ quality: 85, chromaSubsampling: '4:4:4' })
    .toFile(`dev/samples/photos/${photoName}.jpg`);
}

const photoNames = HOME_SAMPLE.flatMap((space) => space.locations)
  .flatMap((location) => location.boxes)
  .flatMap((box) => box.photos ?? []);

void Promise.all(photoNames.map(writePhoto));
