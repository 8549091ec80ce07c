import Papa from 'papaparse';
import {formatCsv} from './csv';

function roundTripCell(cell) {
  const text = formatCsv({headers: ['a', 'b'], rows: [[cell, 'end']]});
  return Papa.parse(text, {delimiter: ',', newline: '\r\n'}).data[1][0];
}

test('starts with a byte order mark and ends each line with CRLF', () => {
  expect(formatCsv({headers: ['a', 'b'], rows: [[1, null]]})).toBe(
    '\ufeffa,b\r\n1,\r\n',
  );
});

test('a table without rows has its header line', () => {
  expect(formatCsv({headers: ['a', 'b'], rows: []})).toBe('\ufeffa,b\r\n');
});

test.each(['مريم', '田中さん', 'a, b', 'said "no"', 'one\ntwo', 'one\r\ntwo'])(
  'the text %j parses back unchanged',
  text => {
    expect(roundTripCell(text)).toBe(text);
  },
);

test.each(['=1+1', '+971 50', '-3', '@name', '\tx', '\rx', '=A1\nsecond line'])(
  'the formula-like text %j gets an apostrophe',
  text => {
    expect(roundTripCell(text)).toBe(`'${text}`);
  },
);

test('a negative number stays a number', () => {
  expect(roundTripCell(-3)).toBe('-3');
});
