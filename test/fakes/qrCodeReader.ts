import type { QrCodeReader } from '../../src/services/qrCodeReader';

export interface FakeQrCodeReader extends QrCodeReader {
  /** Sets the QR codes found in every later image. There are none at first. */
  setPayloads(payloads: string[]): void;
}

export function createFakeQrCodeReader(): FakeQrCodeReader {
  let currentPayloads: string[] = [];

  return {
    readPayloads: async () => currentPayloads,
    setPayloads(payloads) {
      currentPayloads = payloads;
    },
  };
}
