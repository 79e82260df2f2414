import { selectPendingPhotoPaths } from '../../database/pending-photos';
import { requireSettings } from '../../database/settings';
import { findReceiptArea, type PhotoSource, type ReceiptScan } from '../../domain/expenses/receipt-scan';
import { parseReceipt, type ReceiptFields } from '../../domain/receipts/parse-receipt';
import { buildReceiptRows, type RecognizedLine } from '../../domain/receipts/receipt-rows';
import type { JpegOptions } from '../../ports/image-editor';
import type { PickPhotoFailure } from '../../ports/photo-picker';
import { getToday } from '../local-time';
import type { ServiceContext } from '../service-context';
import { importPhoto, releasePhotos } from './receipt-photos';

type ScanResult = { kind: 'scanned'; photoPath: string } | PickPhotoFailure;

/** ML Kit needs about 16 pixels a character, also where the receipt fills a small part of the photo. */
const RECOGNITION_JPEG: JpegOptions = { maxPixelCount: 8_000_000, quality: 0.9 };
const STORED_JPEG: JpegOptions = { maxPixelCount: 3_000_000, quality: 0.6 };

export function createReceiptScanService(context: ServiceContext) {
  const { database, ports, reportError } = context;
  const { imageEditor, photoPicker, textRecognizer } = ports;
  const scansByPhotoPath = new Map<string, ReceiptScan>();
  let runningScanCount = 0;

  /** A failure gives no fields, so that the user still gets the form with the photo attached. */
  async function readReceipt(
    imageUri: string,
  ): Promise<{ lines: RecognizedLine[]; fields: ReceiptFields | null }> {
    const { country } = await requireSettings(database);
    try {
      const lines = await textRecognizer.recognizeLines(imageUri);
      const result = parseReceipt(buildReceiptRows(lines).join('\n'), {
        country,
        today: getToday(ports.clock),
      });
      return { lines, fields: result.kind === 'parsed' ? result.fields : null };
    } catch (error) {
      reportError(error);
      return { lines: [], fields: null };
    }
  }

  async function scanPhoto(sourceUri: string): Promise<ReceiptScan> {
    const uprightImage = await imageEditor.saveJpeg(sourceUri, RECOGNITION_JPEG);
    const { lines, fields } = await readReceipt(uprightImage.uri);
    // An amount that was not read may lie outside the recognized text.
    const cropArea = fields?.amount ? findReceiptArea(lines, uprightImage) : null;
    const storedImage = await imageEditor.saveJpeg(uprightImage.uri, { ...STORED_JPEG, cropArea });
    return { photoPath: await importPhoto(context, storedImage.uri), fields };
  }

  /** A failure must not discard a finished scan. The next scan or start-up retries it. */
  function clearImageCaches(): void {
    try {
      photoPicker.clearCache();
      imageEditor.clearCache();
    } catch (error) {
      reportError(error);
    }
  }

  /** Stores the photo of a receipt and reads it. Pass `photoPath` to `releasePhoto` when its form closes. */
  async function scanReceipt(source: PhotoSource): Promise<ScanResult> {
    runningScanCount += 1;
    try {
      const pickResult = await photoPicker.pickPhoto(source);
      if (pickResult.kind !== 'picked') return pickResult;
      const scan = await scanPhoto(pickResult.uri);
      scansByPhotoPath.set(scan.photoPath, scan);
      return { kind: 'scanned', photoPath: scan.photoPath };
    } finally {
      // A scan continues after its screen closes, so the next one may already have files in the cache.
      runningScanCount -= 1;
      if (runningScanCount === 0) clearImageCaches();
    }
  }

  return {
    scanReceipt,
    hasCameraPermission: () => photoPicker.hasCameraPermission(),
    /** Returns null unless `photoPath` is from `scanReceipt` and not yet released. */
    getScan: (photoPath: string) => scansByPhotoPath.get(photoPath) ?? null,
    getPhotoUri: (photoPath: string) => ports.documentFiles.getUri(photoPath),

    /** Deletes the photo unless a saved expense has it. Never rejects. */
    releasePhoto: (photoPath: string) => {
      scansByPhotoPath.delete(photoPath);
      return releasePhotos(context, [photoPath]);
    },

    /** Deletes what a killed process left. Call it only at start-up, when no form is open. */
    deleteOrphanedPhotos: async () => {
      clearImageCaches();
      await releasePhotos(context, await selectPendingPhotoPaths(database));
    },
  };
}
