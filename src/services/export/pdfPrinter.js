import palette from '@constants/palette.json';
import {GENERATED_PDF_NAME} from '../sharedFiles';
import {PAGE_MARGIN_POINTS} from './reportStyles';

// Longer than the 30 seconds after which Android rejects by itself. iOS never does.
export const PDF_TIMEOUT_MS = 45000;
/** The code of Android's own timeout error, which this module uses too. */
export const PDF_TIMEOUT_CODE = 'PDF_CONVERSION_TIMEOUT';

// No `directory`: with one, Android writes outside the app's private storage.
const PDF_OPTIONS = {
  fileName: GENERATED_PDF_NAME,
  // A4 in points.
  width: 595,
  height: 842,
  // Only iOS reads the rest.
  padding: PAGE_MARGIN_POINTS,
  bgColor: palette.light.background,
  shouldPrintBackgrounds: true,
};

function applyTimeout(promise) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      const error = new Error(`generatePDF exceeded ${PDF_TIMEOUT_MS} ms.`);
      reject(Object.assign(error, {code: PDF_TIMEOUT_CODE}));
    }, PDF_TIMEOUT_MS);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export function createPdfPrinter({fileSystem, pdf}) {
  // The library holds one conversion at a time.
  let queue = Promise.resolve();

  async function convertHtml(html) {
    const {filePath} = await applyTimeout(
      pdf.generatePDF({...PDF_OPTIONS, html}),
    );
    // iOS resolves also when it could not write the file. stat then rejects.
    const {size} = await fileSystem.stat(filePath);
    if (size === 0) {
      throw new Error(`generatePDF wrote an empty file at ${filePath}.`);
    }
    return filePath;
  }

  /** Resolves the result of `takeFile(path)`, before the next call reuses the path. */
  function printHtml(html, takeFile) {
    const result = queue.then(() => convertHtml(html)).then(takeFile);
    queue = result.catch(() => {});
    return result;
  }

  return {printHtml};
}
