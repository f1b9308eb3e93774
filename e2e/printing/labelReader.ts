import { readFileSync } from 'node:fs';
import { DOMRect } from '@napi-rs/canvas';
import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { BUILT_IN_ICON_KEYS, BUILT_IN_ICONS } from '../../src/matching/builtInIcons';
import { decodePngFrame } from '../../src/matching/decodeFrame';
import { computeQueryHashes } from '../../src/matching/visualHash';
import { parseHash, scoreVisualMatch } from '../../src/matching/visualMatch';

// Under Node, barcode-detector needs this DOM class and a local copy of its WebAssembly module.
Object.assign(globalThis, { DOMRectReadOnly: DOMRect });
const wasmBytes = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });

export function detectQrCodes(png: Buffer) {
  return new BarcodeDetector({ formats: ['qr_code'] }).detect(new Blob([new Uint8Array(png)]));
}

/** Returns the key of every built-in icon that the app's visual matcher finds in `png`. */
export function findIconKeys(png: Buffer): string[] {
  const queryHashes = computeQueryHashes(decodePngFrame(png.toString('base64'))).map(parseHash);
  return BUILT_IN_ICON_KEYS.filter(
    (iconKey) => scoreVisualMatch(queryHashes, parseHash(BUILT_IN_ICONS[iconKey].hash)) > 0,
  );
}
