/** Copies the QR decoder and the text recogniser into dev/public, so the preview needs no CDN. */
const { copyFileSync, mkdirSync } = require('node:fs');
const path = require('node:path');

const MODULE_PATHS = [
  'zxing-wasm/reader/zxing_reader.wasm',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

const vendorDirectory = path.join(__dirname, 'public/vendor');
mkdirSync(vendorDirectory, { recursive: true });
for (const modulePath of MODULE_PATHS) {
  copyFileSync(require.resolve(modulePath), path.join(vendorDirectory, path.basename(modulePath)));
}
