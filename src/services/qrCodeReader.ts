export interface QrCodeReader {
  /** Returns the payload of every QR code in the image file at `imageUri`. */
  readPayloads(imageUri: string): Promise<string[]>;
}
