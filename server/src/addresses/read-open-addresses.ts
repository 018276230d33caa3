import { Readable } from 'node:stream';
import { CsvError, parse, type Info } from 'csv-parse';
import type { NewAddress } from './store-addresses.js';
import { buildStreetAddress } from './street-address.js';

/** A fault of the whole file, explained to the operator. */
export class ImportError extends Error {}

export interface RejectedRow {
  /** The first line of the file is 1. A row that spans several lines is named by its last. */
  lineNumber: number;
  reason: string;
}

const REQUIRED_COLUMNS = ['LON', 'LAT', 'NUMBER', 'STREET'];
const TEXT_COLUMNS = ['NUMBER', 'STREET', 'CITY', 'DISTRICT', 'REGION', 'POSTCODE'];
const MAX_FIELD_LENGTH = 80;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** A header has both columns, so a delimiter follows at least one of them. */
const HEADER_DELIMITER_PATTERN = /\b(?:LON|LAT)"?[^\S\t\r\n]*([,;\t])/i;
/** The number of characters at the start of the file in which the header is sought. */
const HEADER_SEARCH_LENGTH = 4096;

const PARSER_OPTIONS = {
  info: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // Hebrew abbreviations such as רמב"ם have a quotation mark in an unquoted field.
  relax_quotes: true,
  // Stops an unclosed quotation mark from buffering the rest of the file.
  max_record_size: 64 * 1024,
};

function parseHeader(fields: string[], lineNumber: number): string[] {
  const columns = fields.map((field) => field.toUpperCase());
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new ImportError(
      `Line ${lineNumber} must be the header, but has no column ${missingColumns.join(', ')}: "${fields.join(',').slice(0, 100)}".`,
    );
  }
  return columns;
}

/** Returns the address of a row, or the reason for rejecting it. */
function parseRow(fields: string[], columns: string[]): NewAddress | string {
  if (fields.length !== columns.length) {
    return `has ${fields.length} fields, but the header has ${columns.length}`;
  }
  const getField = (column: string) => fields[columns.indexOf(column)] ?? '';
  // A coordinate has no thousands separator, so a comma in it is the decimal separator.
  const getDecimal = (column: string) =>
    getField(column).normalize('NFKC').replace('−', '-').replace(',', '.');
  for (const [column, limit] of Object.entries({ LON: 180, LAT: 90 })) {
    const value = getDecimal(column);
    if (!DECIMAL_PATTERN.test(value) || Math.abs(Number(value)) > limit) {
      return `${column} "${getField(column)}" is not a number from -${limit} to ${limit}`;
    }
  }
  if (getField('STREET') === '') return 'STREET is empty';
  const longColumn = TEXT_COLUMNS.find((column) => getField(column).length > MAX_FIELD_LENGTH);
  if (longColumn) return `${longColumn} is longer than ${MAX_FIELD_LENGTH} characters`;
  return buildStreetAddress({
    lat: Number(getDecimal('LAT')),
    lng: Number(getDecimal('LON')),
    number: getField('NUMBER'),
    street: getField('STREET'),
    city: getField('CITY'),
    district: getField('DISTRICT'),
    region: getField('REGION'),
    postcode: getField('POSTCODE'),
  });
}

/** The decoder also removes a byte order mark. */
async function* decodeUtf8(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decodeChunk(chunk?: Uint8Array) {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw new ImportError('The file is not UTF-8 text: unzip it, or save it as "CSV UTF-8".');
    }
  }
  for await (const chunk of chunks) yield decodeChunk(chunk);
  yield decodeChunk();
}

/** Consumes at least `minLength` characters of `texts`, or all of them, and leaves it open. */
async function readPrefix(texts: AsyncIterator<string>, minLength: number): Promise<string> {
  let prefix = '';
  while (prefix.length < minLength) {
    const result = await texts.next();
    if (result.done) break;
    prefix += result.value;
  }
  return prefix;
}

async function* readRows(chunks: AsyncIterable<Uint8Array>) {
  const texts = decodeUtf8(chunks);
  const prefix = await readPrefix(texts, HEADER_SEARCH_LENGTH);
  // csv-parse's `delimiter_auto` throws on characters outside ASCII.
  const delimiter = HEADER_DELIMITER_PATTERN.exec(prefix)?.[1] ?? ',';
  const parser = parse({ ...PARSER_OPTIONS, delimiter });
  parser.write(prefix);
  Readable.from(texts)
    .on('error', (error) => parser.destroy(error))
    .pipe(parser);
  try {
    for await (const { record, info } of parser as AsyncIterable<{
      record: string[];
      info: Info;
    }>) {
      const fields = record.map((field) => field.replace(/[\s\p{Cc}]+/gu, ' ').trim());
      if (fields.some(Boolean)) yield { fields, lineNumber: info.lines };
    }
  } catch (error) {
    throw error instanceof CsvError ? new ImportError(`Invalid CSV. ${error.message}.`) : error;
  }
}

/** Yields the addresses of an OpenAddresses CSV file. Throws `ImportError` if it has none. */
export async function* readOpenAddresses(
  chunks: AsyncIterable<Uint8Array>,
  onRejectedRow: (row: RejectedRow) => void,
): AsyncGenerator<NewAddress> {
  let columns: string[] | undefined;
  let hasAddress = false;
  for await (const { fields, lineNumber } of readRows(chunks)) {
    if (!columns) {
      // A row with one value is a title, or Excel's "sep=;".
      if (fields.filter(Boolean).length === 1) continue;
      columns = parseHeader(fields, lineNumber);
      continue;
    }
    const result = parseRow(fields, columns);
    if (typeof result === 'string') {
      onRejectedRow({ lineNumber, reason: result });
    } else {
      hasAddress = true;
      yield result;
    }
  }
  if (!columns)
    throw new ImportError(`The file has no header with ${REQUIRED_COLUMNS.join(', ')}.`);
  if (!hasAddress) throw new ImportError('The file has no valid address.');
}
