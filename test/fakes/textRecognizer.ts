import type { TextRecognizer } from '../../src/services/textRecognizer';

export interface FakeTextRecognizer extends TextRecognizer {
  /** Sets the lines found in every later image. There are none at first. */
  setLines(lines: string[]): void;
}

export function createFakeTextRecognizer(): FakeTextRecognizer {
  let currentLines: string[] = [];

  return {
    recognizeLines: async () => currentLines,
    setLines(lines) {
      currentLines = lines;
    },
  };
}
