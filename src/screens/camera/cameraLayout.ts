import type { PreviewGeometry } from '../../scanning/cropRect';
import type { Size } from '../../types/size';

const MIN_VIEWFINDER_SIDE = 160;
const MAX_VIEWFINDER_SIDE = 380;
const VIEWFINDER_WIDTH_RATIO = 0.68;
/** The fraction of the unused height that lies above the viewfinder. */
const TOP_SPACE_RATIO = 0.7;
const TOP_MARGIN = 24;

export interface CameraLayout extends PreviewGeometry {
  /** Negative when the preview extends past the top of the screen. */
  previewTop: number;
  viewfinderTop: number;
  /** How far the viewfinder can move up to stay visible above a sheet. */
  maxLift: number;
}

/**
 * Positions the viewfinder between `insets`, and extends the preview past one screen edge so
 * that the two share a centre. A centred crop is the same square at any rotation of the picture.
 */
export function computeCameraLayout(
  screenSize: Size,
  insets: { top: number; bottom: number },
): CameraLayout {
  const minTop = insets.top + TOP_MARGIN;
  const availableHeight = screenSize.height - minTop - insets.bottom;
  const viewfinderSide = Math.round(
    Math.max(
      MIN_VIEWFINDER_SIDE,
      Math.min(screenSize.width * VIEWFINDER_WIDTH_RATIO, availableHeight, MAX_VIEWFINDER_SIDE),
    ),
  );
  const maxLift = Math.round(Math.max(0, availableHeight - viewfinderSide) * TOP_SPACE_RATIO);
  const viewfinderTop = minTop + maxLift;
  const centerY = viewfinderTop + viewfinderSide / 2;
  const previewHeight = 2 * Math.max(centerY, screenSize.height - centerY);
  return {
    previewSize: { width: screenSize.width, height: previewHeight },
    previewTop: centerY - previewHeight / 2,
    viewfinderSide,
    viewfinderTop,
    maxLift,
  };
}
