import Papa from 'papaparse';

// Spreadsheets need this to read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
// papaparse's default pattern misses text that spans lines.
const FORMULA_START = /^[=+\-@\t\r]/;

/** Returns the text of one CSV file. A null cell is empty. */
export function formatCsv({headers, rows}) {
  const lines = Papa.unparse([headers, ...rows], {
    newline: LINE_END,
    escapeFormulae: FORMULA_START,
  });
  return `${BYTE_ORDER_MARK}${lines}${LINE_END}`;
}
