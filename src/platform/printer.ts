import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { FileStore } from '../ports/file-store';
import type { Printer } from '../ports/printer';

/** Where expo-print writes on both platforms, relative to the cache directory. */
const OUTPUT_DIRECTORY = 'Print';

/**
 * Android takes its margins from the `@page` rule. iOS takes them from the `margins` option, and WebKit
 * would subtract those of the rule from the layout size a second time.
 */
const IOS_PAGE_STYLE = '<style>@page { margin: 0; }</style>';

/** About 200 dpi at the printed width of a receipt. */
const PHOTO_WIDTH_PX = 680;
const PHOTO_JPEG_QUALITY = 0.5;

export function createPrinter(cacheFiles: FileStore): Printer {
  return {
    async printToPdf(html, { widthPt, heightPt, marginPt }) {
      const { uri } = await printToFileAsync({
        html: Platform.OS === 'ios' ? html + IOS_PAGE_STYLE : html,
        width: widthPt,
        height: heightPt,
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
        // Android's WebView otherwise applies the system font scale, which would overflow the pages.
        textZoom: 100,
      });
      return uri;
    },

    async encodePhoto(uri) {
      const context = ImageManipulator.manipulate(uri).resize({ width: PHOTO_WIDTH_PX });
      const image = await context.renderAsync();
      try {
        const options = { base64: true, format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY };
        const { base64, uri: copyUri } = await image.saveAsync(options);
        new File(copyUri).delete();
        if (!base64) throw new Error('saveAsync returned no base64 data');
        return base64;
      } finally {
        // The native bitmaps would otherwise accumulate until the next garbage collection.
        image.release();
        context.release();
      }
    },

    clearCache: () => cacheFiles.deleteDirectory(OUTPUT_DIRECTORY),
  };
}
