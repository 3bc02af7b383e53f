import { createProductSummary } from '../../catalog/productViews';
import type { SearchIndex } from '../indexing/SearchIndex';

/**
 * JSON text with one character per UTF-8 byte. Concatenating such fragments and sending them
 * copies memory, whereas Cyrillic strings would be transcoded again in every response.
 */
export type EncodedJson = string;

export function encodeJson(value: unknown): EncodedJson {
  return Buffer.from(JSON.stringify(value)).toString('latin1');
}

/** Encodes an object without its closing brace, so that the caller can append properties. */
export function encodeJsonPrefix(value: object): EncodedJson {
  return Buffer.from(`${JSON.stringify(value).slice(0, -1)},`).toString(
    'latin1',
  );
}

export function createJsonBuffer(json: EncodedJson): Buffer {
  return Buffer.from(json, 'latin1');
}

export function encodeProductSummary(
  { documents, definitions }: SearchIndex,
  document: number,
): EncodedJson {
  return (documents.summaryJson[document] ??= encodeJson(
    createProductSummary(documents.getProduct(document), definitions),
  ));
}
