function createNativeError(code, message) {
  return Object.assign(new Error(message), {code});
}

function encodeBase64(text) {
  return btoa(unescape(encodeURIComponent(text.toWellFormed())));
}

/**
 * Stands in for react-native-html-to-pdf. It renders nothing: the file that it
 * writes holds the HTML.
 */
export function createFakePdf({fileSystem}) {
  const requests = [];
  let outcome = 'success';
  let isConverting = false;

  async function writeOutputFile({html, fileName}) {
    // Android appends digits to the name. iOS uses the temporary directory.
    const directory = fileSystem.TemporaryDirectoryPath.replace(/\/$/, '');
    const filePath = `${directory}/${fileName}${requests.length}.pdf`;
    // iOS ignores a failed write and still resolves.
    if (outcome !== 'missingFile') {
      await fileSystem
        .writeFile(filePath, encodeBase64(html), 'base64')
        .catch(() => {});
    }
    return {filePath, numberOfPages: '1', base64: ''};
  }

  async function generatePDF(options) {
    requests.push(options);
    if (isConverting) {
      throw createNativeError('CONVERSION_IN_PROGRESS', 'Calls overlap.');
    }
    if (outcome === 'hang') {
      return new Promise(() => {});
    }
    if (outcome === 'failure') {
      throw createNativeError('PDF_WRITE_FAILED', 'The PDF was not written.');
    }
    if (outcome === 'timeout') {
      throw createNativeError('PDF_CONVERSION_TIMEOUT', 'The PDF timed out.');
    }
    isConverting = true;
    const result = await writeOutputFile(options);
    isConverting = false;
    return result;
  }

  return {
    generatePDF,
    /** The options of each call, oldest first. */
    requests,
    /**
     * Applies to all later calls: `success`, `failure`, `timeout` (Android's
     * own), `hang` or `missingFile` (both iOS).
     */
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
  };
}
