import * as z from 'zod';

import {
  DEFAULT_PAGE_SIZE,
  type ProductQuery,
  productSortSchema,
} from '@avdar/domain';

import { createPage, decodeCursor } from '../../../http/cursor';
import { ApiError } from '../../../http/errors';
import type { SearchIndex } from '../indexing/SearchIndex';
import { MAX_QUERY_WORDS } from '../query/Interpreter';
import { MAX_CLAUSE_WEIGHT } from '../query/scoring';
import { listCandidates, searchCandidates } from './candidates';
import {
  createJsonBuffer,
  encodeJsonPrefix,
  encodeProductSummary,
  joinJson,
} from './encodedJson';
import { encodeFacets } from './facets';
import { compileFilters } from './filters';
import { ResultCollector } from './ResultCollector';
import { TopDocuments } from './TopDocuments';

/** Exceeds every sort key, so that partial matches follow full ones in any order. */
const PARTIAL_MATCH_OFFSET = -1e12;

const cursorSchema = z.object({
  sort: productSortSchema,
  sortKey: z.number(),
  tieBreak: z.int(),
  productId: z.string(),
  weights: z.array(z.int().min(0).max(MAX_CLAUSE_WEIGHT)).max(MAX_QUERY_WORDS),
});

/** Returns the API's `ProductPage` as UTF-8 JSON. */
export function searchProducts(
  index: SearchIndex,
  query: ProductQuery,
): Buffer {
  const { sort = 'relevance', limit = DEFAULT_PAGE_SIZE } = query;
  const cursor = query.cursor
    ? decodeCursor(query.cursor, cursorSchema)
    : undefined;
  if (cursor && cursor.sort !== sort) {
    throw new ApiError(
      'INVALID_REQUEST',
      `cursor belongs to sort=${cursor.sort}, not sort=${sort}`,
    );
  }

  const filters = compileFilters(index, query);
  const text = query.q?.trim();
  const candidates = text
    ? searchCandidates(index, text, cursor?.weights)
    : listCandidates(index, filters.categoryIds);
  const { weights, correctedQuery, droppedWords } = candidates;

  const top = new TopDocuments(index.documents, limit + 1, cursor);
  const collector = new ResultCollector(index, filters, sort, top);
  for (const matches of candidates.fullMatches)
    collector.collectMatches(matches, 0);
  const fullMatchCount = collector.totalCount;
  if (candidates.partialMatches) {
    collector.collectMatches(candidates.partialMatches, PARTIAL_MATCH_OFFSET);
  }

  const { items, nextCursor } = createPage(
    top.entries,
    limit,
    ({ sortKey, tieBreak, document }) => ({
      sort,
      sortKey,
      tieBreak,
      productId: index.documents.getProduct(document).id,
      weights,
    }),
  );
  const { totalCount } = collector;
  const facets = encodeFacets(
    index,
    filters,
    collector,
    candidates.fullMatches[0]?.getCategoryBonus,
  );
  return createJsonBuffer(
    encodeJsonPrefix({
      nextCursor,
      totalCount,
      fullMatchCount,
      correctedQuery,
      droppedWords,
      items: null,
    }) +
      joinJson(items.map(item => encodeProductSummary(index, item.document))) +
      `,"facets":${facets}}`,
  );
}
