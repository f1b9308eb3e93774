import { decode, toRGBA8 } from 'upng-js';
import { downscaleFrame, type GrayscaleFrame } from './visual/frame';

/** Decodes a base64 PNG to a frame whose longer side is at most FRAME_SIZE_PX. */
export function decodePngFrame(pngBase64: string): GrayscaleFrame {
  const { width, height, rgba } = decodePng(pngBase64);
  return downscaleFrame({ width, height, pixels: convertToGrayscale(rgba) });
}

function decodePng(pngBase64: string): { width: number; height: number; rgba: Uint8Array } {
  try {
    const image = decode(decodeBase64(pngBase64));
    return { width: image.width, height: image.height, rgba: new Uint8Array(toRGBA8(image)[0]) };
  } catch (cause) {
    // upng-js throws plain strings.
    throw new Error(`Invalid PNG: base64Length=${pngBase64.length}`, { cause });
  }
}

function decodeBase64(base64: string): ArrayBuffer {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes.buffer;
}

/** Returns the BT.601 luma of each pixel, with transparency composited over white. */
function convertToGrayscale(rgba: Uint8Array): Uint8Array {
  const pixelCount = rgba.length / 4;
  const pixels = new Uint8Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    const luma = (77 * rgba[offset] + 150 * rgba[offset + 1] + 29 * rgba[offset + 2]) >> 8;
    pixels[index] = 255 - ((255 - luma) * rgba[offset + 3]) / 255;
  }
  return pixels;
}
