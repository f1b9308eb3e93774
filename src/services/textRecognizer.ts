export interface TextRecognizer {
  /**
   * Returns the lines of text in an upright image, in reading order. The file at `imageUri` must
   * exist until the promise settles: ML Kit crashes on a missing image on iOS.
   */
  recognizeLines(imageUri: string): Promise<string[]>;
}
