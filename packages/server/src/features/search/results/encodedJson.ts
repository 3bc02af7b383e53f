import { createProductSummary } from '../../catalog/productViews';
import type { SearchIndex } from '../indexing/SearchIndex';

/**
 * JSON text with one character per UTF-8 byte. Concatenating such fragments and sending them
 * copies memory, whereas Cyrillic strings would be transcoded again in every response.
 */
export type EncodedJson = string;

function encodeText(json: string): EncodedJson {
  return Buffer.from(json).toString('latin1');
}

export function encodeJson(value: unknown): EncodedJson {
  return encodeText(JSON.stringify(value));
}

/** Encodes `value` up to its last property's value, which must be null. The caller appends the rest. */
export function encodeJsonPrefix(value: object): EncodedJson {
  return encodeText(JSON.stringify(value).slice(0, -'null}'.length));
}

export function joinJson(items: EncodedJson[]): EncodedJson {
  return `[${items.join()}]`;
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
