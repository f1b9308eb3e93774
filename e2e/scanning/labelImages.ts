import QRCode from 'qrcode';
import sharp from 'sharp';
import { BUILT_IN_ICONS, type BuiltInIconKey } from '../../src/matching/builtInIcons';

// Each image is a transparent square that the test camera places on cardboard.

const FONT_PATH = require.resolve('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf');

function renderSvg(content: string): Promise<Buffer> {
  return sharp(Buffer.from(`<svg width="1000" height="1000">${content}</svg>`))
    .png()
    .toBuffer();
}

/** A printed icon on a piece of paper, off-centre, rotated and seen at an angle. */
export function renderTiltedIcon(iconKey: BuiltInIconKey) {
  const paths = BUILT_IN_ICONS[iconKey].paths.map((path) => `<path d="${path}"/>`).join('');
  return renderSvg(`
    <g transform="translate(555 455) rotate(-9) skewX(5) scale(0.9 0.98) translate(-256 -256)">
      <rect x="-125" y="-125" width="762" height="762" fill="#f1ede4"/>
      <g fill="#1c1c1c">${paths}</g>
    </g>`);
}

/** A house drawn with a marker pen. */
export function renderMarkerOutline(transform = '') {
  return renderSvg(`
    <path transform="${transform}" fill="none" stroke="#1d1a24" stroke-width="34"
      stroke-linecap="round" stroke-linejoin="round"
      d="M150 490 505 165 860 475M245 420l12 410 500-12-8-425M420 822l-6-230 165-6 8 230"/>`);
}

export function renderText(text: string) {
  return sharp({
    text: { text, font: 'Nunito Bold 130', fontfile: FONT_PATH, align: 'centre', rgba: true },
  })
    .png()
    .toBuffer();
}

export function renderQrCode(payload: string) {
  return QRCode.toBuffer(payload, { width: 600 });
}

export async function stackImages(topImage: Buffer, bottomImage: Buffer) {
  return sharp(await renderSvg(''))
    .composite([
      { input: await sharp(topImage).resize({ height: 780 }).toBuffer(), gravity: 'north' },
      { input: bottomImage, gravity: 'south' },
    ])
    .toBuffer();
}
