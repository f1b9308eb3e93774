import TextRecognition from '@react-native-ml-kit/text-recognition';
import type { TextRecognizer } from '../textRecognizer';

/** Recognises Latin script on the device with ML Kit. */
export function createDeviceTextRecognizer(): TextRecognizer {
  return {
    async recognizeLines(imageUri) {
      const { blocks } = await TextRecognition.recognize(imageUri);
      return blocks.flatMap((block) => block.lines.map((line) => line.text));
    },
  };
}
