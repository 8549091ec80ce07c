import {encodeUtf8} from '../utf8';
import {formatCsv} from './csv';
import {createCsvTables} from './csvTables';
import {createExportModel} from './exportModel';
import {createPdfPrinter, PDF_TIMEOUT_CODE} from './pdfPrinter';
import {renderReportHtml} from './reportHtml';

// The progress at which each step ends. Writing or printing takes the rest.
const MODEL_PROGRESS = 0.3;
const HTML_PROGRESS = 0.7;

/** The share library needs ASCII names, so a name in another script is left out. */
function createBaseName({staff, today}) {
  const nameWords = staff.name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z\d]+/g);
  const namePart = nameWords?.join('-').slice(0, 40) ?? 'staff';
  return `sijil-${namePart}-${today}`;
}

export function createStaffExporter({fileSystem, pdf, sharedFiles}) {
  const printer = createPdfPrinter({fileSystem, pdf});

  async function createCsvFiles(model, localizer) {
    const files = Object.entries(createCsvTables(model, localizer)).map(
      ([suffix, table]) => ({
        name: `${createBaseName(model)}-${suffix}.csv`,
        bytes: encodeUtf8(formatCsv(table)),
      }),
    );
    return {paths: await sharedFiles.writeFiles(files), type: 'text/csv'};
  }

  async function createPdfFile(model, localizer, onProgress) {
    const html = await renderReportHtml(model, localizer, fraction =>
      onProgress(MODEL_PROGRESS + fraction * (HTML_PROGRESS - MODEL_PROGRESS)),
    );
    onProgress(HTML_PROGRESS);
    const path = await printer.printHtml(html, generatedPath =>
      sharedFiles.moveForSharing(generatedPath, `${createBaseName(model)}.pdf`),
    );
    return {paths: [path], type: 'application/pdf'};
  }

  /**
   * Resolves `{paths, type}` for shareFiles, or rejects with `code` 'timeout' or
   * 'failed'. `request` is `{ledger, staffId, range, includesNotes, includesPay,
   * today}`, and a null `range` is everything.
   */
  async function createExportFiles({
    format,
    localizer,
    onProgress = () => {},
    ...request
  }) {
    try {
      onProgress(0);
      const model = await createExportModel({
        ...request,
        onProgress: fraction => onProgress(fraction * MODEL_PROGRESS),
      });
      const files = await (format === 'pdf'
        ? createPdfFile(model, localizer, onProgress)
        : createCsvFiles(model, localizer));
      onProgress(1);
      return files;
    } catch (cause) {
      const code = cause.code === PDF_TIMEOUT_CODE ? 'timeout' : 'failed';
      const error = new Error(`Export in format ${format}: ${cause.message}`);
      throw Object.assign(error, {code, cause});
    }
  }

  return {createExportFiles};
}
