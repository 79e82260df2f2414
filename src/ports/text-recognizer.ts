import type { RecognizedLine } from '../domain/receipts/receipt-rows';

export interface TextRecognizer {
  /** Runs on the device. The image must be upright, or the positions have swapped axes on iOS. */
  recognizeLines(imageUri: string): Promise<RecognizedLine[]>;
}
