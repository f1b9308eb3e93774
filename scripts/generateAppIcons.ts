/** Renders the app icon, Android's adaptive layers and the splash image from the SVGs in assets/. */
import sharp from 'sharp';

const IMAGE_SIZE_PX = 1024;
const ICON_LOGO_SIZE_PX = 720;
/** Keeps the logo's corners inside the circle that Android's launchers and splash never mask. */
const ADAPTIVE_LOGO_SIZE_PX = 488;
const SPLASH_LOGO_SIZE_PX = 720;
const BACKGROUND_PATH = 'assets/logo-background.svg';

function renderLogo(logoSizePx: number) {
  const margin = (IMAGE_SIZE_PX - logoSizePx) / 2;
  return sharp('assets/logo.svg')
    .resize(logoSizePx)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#0000' })
    .png();
}

async function writeImages() {
  const iconLogo = await renderLogo(ICON_LOGO_SIZE_PX).toBuffer();
  const adaptiveLogo = await renderLogo(ADAPTIVE_LOGO_SIZE_PX).toBuffer();

  // The App Store rejects an icon with an alpha channel.
  await sharp(BACKGROUND_PATH)
    .composite([{ input: iconLogo }])
    .removeAlpha()
    .toFile('assets/icon.png');
  await sharp(BACKGROUND_PATH).toFile('assets/adaptive-icon-background.png');
  await sharp(adaptiveLogo).toFile('assets/adaptive-icon-foreground.png');
  await sharp(adaptiveLogo).linear(0, 255).toFile('assets/adaptive-icon-monochrome.png');
  await renderLogo(SPLASH_LOGO_SIZE_PX).toFile('assets/splash-icon.png');
}

void writeImages();
