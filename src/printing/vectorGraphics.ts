import { create as createQrCode } from 'qrcode';
import { BUILT_IN_ICONS, ICON_VIEW_BOX_SIZE, type BuiltInIconKey } from '../matching/builtInIcons';

const QUIET_ZONE_MODULE_COUNT = 4;

/**
 * Scoring all eight masks is most of the encoding time. A payload is mostly a random UUID, so
 * every mask spreads its modules evenly.
 */
const MASK_PATTERN = 2;

/** Filled paths in a square view box whose origin is 0, 0. */
export interface VectorGraphic {
  viewBoxSize: number;
  paths: string[];
}

/** Returns the QR code of `payload` with its quiet zone, at one view box unit per module. */
export function createQrCodeGraphic(payload: string): VectorGraphic {
  const { modules } = createQrCode(payload, {
    errorCorrectionLevel: 'M',
    maskPattern: MASK_PATTERN,
  });

  // One rectangle for each horizontal run of dark modules.
  let path = '';
  for (let row = 0; row < modules.size; row++) {
    let runLength = 0;
    for (let column = 0; column <= modules.size; column++) {
      if (column < modules.size && modules.get(row, column)) {
        runLength++;
      } else if (runLength > 0) {
        const x = QUIET_ZONE_MODULE_COUNT + column - runLength;
        path += `M${x} ${QUIET_ZONE_MODULE_COUNT + row}h${runLength}v1h-${runLength}z`;
        runLength = 0;
      }
    }
  }
  return { viewBoxSize: modules.size + 2 * QUIET_ZONE_MODULE_COUNT, paths: [path] };
}

export function getIconGraphic(iconKey: BuiltInIconKey): VectorGraphic {
  return { viewBoxSize: ICON_VIEW_BOX_SIZE, paths: BUILT_IN_ICONS[iconKey].paths };
}
