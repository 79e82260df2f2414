import type { Clock } from '../../src/ports/clock';
import type { ImageEditor, JpegOptions } from '../../src/ports/image-editor';
import type { PhotoPicker } from '../../src/ports/photo-picker';
import type { TextRecognizer } from '../../src/ports/text-recognizer';
import { getToday } from '../../src/services/local-time';
import { drawReceipt } from './receipt-image';

interface FakePhotoPicker extends PhotoPicker {
  /** The user grants an `undetermined` permission when the camera asks for it. */
  cameraPermission: 'undetermined' | 'granted' | 'denied';
  /** What the next photo shows, one printed row per line. Null is a fuel receipt from today. */
  receiptText: string | null;
  shouldCancel: boolean;
  cachedFileCount: number;
}

interface FakeImageEditor extends ImageEditor {
  /** The fake records these and leaves the image as it is. */
  requestedOptions: JpegOptions[];
  cachedFileCount: number;
}

/** It names no grade, so it suits any vehicle. */
function buildFuelReceiptText(date: string): string {
  return `     MAIN ST FUEL
    12 MAIN STREET

${date}       08:42
----------------------
PUMP                 4
VOLUME         36.13 L
PRICE/L          1.500
----------------------
TOTAL            54.20
CARD         **** 4821

      THANK YOU`;
}

/** The three ports of a receipt scan. They share the receipt that was photographed last. */
export function createFakeReceiptScanner(clock: Clock) {
  let receipt = drawReceipt('');

  const photoPicker: FakePhotoPicker = {
    cameraPermission: 'undetermined',
    receiptText: null,
    shouldCancel: false,
    cachedFileCount: 0,
    hasCameraPermission: async () => photoPicker.cameraPermission === 'granted',
    async pickPhoto(source) {
      if (source === 'camera') {
        if (photoPicker.cameraPermission === 'denied') return { kind: 'camera-denied' };
        photoPicker.cameraPermission = 'granted';
      }
      if (photoPicker.shouldCancel) return { kind: 'cancelled' };
      receipt = drawReceipt(photoPicker.receiptText ?? buildFuelReceiptText(getToday(clock)));
      photoPicker.cachedFileCount += 1;
      return { kind: 'picked', uri: receipt.uri };
    },
    clearCache() {
      photoPicker.cachedFileCount = 0;
    },
  };

  const imageEditor: FakeImageEditor = {
    requestedOptions: [],
    cachedFileCount: 0,
    async saveJpeg(sourceUri, options) {
      imageEditor.requestedOptions.push(options);
      imageEditor.cachedFileCount += 1;
      return { uri: sourceUri, width: receipt.width, height: receipt.height };
    },
    clearCache() {
      imageEditor.cachedFileCount = 0;
    },
  };

  const textRecognizer: TextRecognizer = { recognizeLines: async () => receipt.lines };

  return { imageEditor, photoPicker, textRecognizer };
}
