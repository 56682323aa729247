import Papa from 'papaparse';

// Without it, Excel reads UTF-8 in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

// papaparse's escapeFormulae is not used: it would also escape "-33,9".
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

const formatCell = (cell, decimalMark) => {
  if (typeof cell === 'number') {
    return String(cell).replace('.', decimalMark);
  }
  return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
};

/**
 * Formats arrays of strings and numbers for Excel. Numbers get a decimal comma
 * if `delimiter` is ';', as in the locales where Excel expects that delimiter.
 * A string that a spreadsheet would evaluate gets a leading apostrophe.
 */
export const formatCsv = (rows, {delimiter = ','} = {}) => {
  const decimalMark = delimiter === ';' ? ',' : '.';
  const cells = rows.map((row) =>
    row.map((cell) => formatCell(cell, decimalMark)),
  );
  return BYTE_ORDER_MARK + Papa.unparse(cells, {delimiter, newline: '\r\n'});
};
