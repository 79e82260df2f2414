import TextRecognition from '@react-native-ml-kit/text-recognition';
import type { TextRecognizer } from '../ports/text-recognizer';

/** Uses ML Kit's default model, which reads Latin script. */
export const deviceTextRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const { blocks } = await TextRecognition.recognize(imageUri);
    return blocks.flatMap((block) => block.lines);
  },
};
