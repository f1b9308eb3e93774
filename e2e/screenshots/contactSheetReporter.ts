import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Reporter, Suite } from '@playwright/test/reporter';
import sharp from 'sharp';
import { outputDirectory } from './settings';

const COLUMN_COUNT = 4;
const TILES_PER_SHEET = 8;
const TILE_SIZE = { width: 390, height: 874 };
const CAPTION_HEIGHT_PX = 30;
const GAP_PX = 16;
const BACKGROUND_COLOR = '#8b86a0';

/** Returns the screenshot at one pixel per point, under its file name. */
async function renderTile(screenshotPath: string) {
  const caption = `<svg width="${TILE_SIZE.width}" height="${TILE_SIZE.height}">
    <text y="20" font-family="sans-serif" font-size="15">${path.parse(screenshotPath).name}</text>
  </svg>`;
  const { width } = await sharp(screenshotPath).metadata();
  const screenshot = await sharp(screenshotPath)
    .resize(width / 2)
    .toBuffer();
  return sharp(Buffer.from(caption))
    .flatten({ background: BACKGROUND_COLOR })
    .composite([{ input: screenshot, left: 0, top: CAPTION_HEIGHT_PX }])
    .png()
    .toBuffer();
}

async function writeContactSheet(screenshotPaths: string[], sheetPath: string) {
  const cellWidth = TILE_SIZE.width + GAP_PX;
  const tiles = await Promise.all(screenshotPaths.map(renderTile));
  const width = GAP_PX + cellWidth * Math.min(COLUMN_COUNT, tiles.length);
  const height = GAP_PX + TILE_SIZE.height * Math.ceil(tiles.length / COLUMN_COUNT);
  await sharp({ create: { width, height, channels: 3, background: BACKGROUND_COLOR } })
    .composite(
      tiles.map((input, index) => ({
        input,
        left: GAP_PX + cellWidth * (index % COLUMN_COUNT),
        top: TILE_SIZE.height * Math.floor(index / COLUMN_COUNT),
      })),
    )
    .toFile(sheetPath);
}

/** Tiles the screenshots of this run, in catalogue order, into numbered contact sheets. */
export default class ContactSheetReporter implements Reporter {
  private rootSuite?: Suite;

  onBegin(_config: unknown, rootSuite: Suite) {
    this.rootSuite = rootSuite;
  }

  async onEnd() {
    const screenshotPaths = (this.rootSuite?.allTests() ?? [])
      .flatMap((testCase) => testCase.results)
      .flatMap((result) => result.annotations)
      .filter((annotation) => annotation.type === 'screenshot')
      .map((annotation) => annotation.description!);

    const sheetDirectory = path.join(outputDirectory, 'contact-sheets');
    await rm(sheetDirectory, { recursive: true, force: true });
    await mkdir(sheetDirectory, { recursive: true });
    for (let sheetNumber = 1; screenshotPaths.length > 0; sheetNumber++) {
      const sheetPath = path.join(sheetDirectory, `${sheetNumber}.png`);
      await writeContactSheet(screenshotPaths.splice(0, TILES_PER_SHEET), sheetPath);
      console.log(sheetPath);
    }
  }
}
