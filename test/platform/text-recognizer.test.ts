import TextRecognition from '@react-native-ml-kit/text-recognition';
import { deviceTextRecognizer } from '../../src/platform/text-recognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

const IMAGE_URI = 'file:///cache/ImageManipulator/copy.jpg';

test('returns the lines of all blocks with their positions', async () => {
  const label = { text: 'TOTAL', frame: { left: 10, top: 50, width: 90, height: 20 } };
  const amount = { text: '54.20', frame: { left: 300, top: 52, width: 90, height: 20 } };
  TextRecognition.recognize.mockResolvedValue({
    text: 'TOTAL\n54.20',
    blocks: [{ lines: [label] }, { lines: [amount] }],
  });

  expect(await deviceTextRecognizer.recognizeLines(IMAGE_URI)).toEqual([label, amount]);
  expect(TextRecognition.recognize).toHaveBeenCalledWith(IMAGE_URI);
});

test('returns no lines for an image with no text', async () => {
  TextRecognition.recognize.mockResolvedValue({ text: '', blocks: [] });

  expect(await deviceTextRecognizer.recognizeLines(IMAGE_URI)).toEqual([]);
});
