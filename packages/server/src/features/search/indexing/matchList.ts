/**
 * Matches in ascending document order. Each takes MATCH_SIZE integers of `data`: the document
 * number, a bit mask of word positions, and a score that is yet to be multiplied by `scale`.
 */
export interface MatchList {
  data: Int32Array;
  start: number;
  end: number;
  scale: number;
}

export const MATCH_SIZE = 3;
export const POSITIONS_OFFSET = 1;
export const SCORE_OFFSET = 2;
// Above every document number, and still a small integer in V8.
const END_OF_LIST = 0x3fffffff;

export const NO_MATCHES: MatchList = {
  data: new Int32Array(0),
  start: 0,
  end: 0,
  scale: 1,
};

// Queries run synchronously, so they can all allocate their intermediate lists in one buffer.
const arena = new Int32Array(1 << 22);
let arenaOffset = 0;

/** Invalidates every list that the operators have returned. Call it before each query. */
export function resetMatchArena(): void {
  arenaOffset = 0;
}

function allocateList(capacity: number): MatchList {
  if (arenaOffset + capacity > arena.length) {
    return { data: new Int32Array(capacity), start: 0, end: 0, scale: 1 };
  }
  return { data: arena, start: arenaOffset, end: arenaOffset, scale: 1 };
}

function commitList(list: MatchList, end: number): MatchList {
  list.end = end;
  if (list.data === arena) arenaOffset = end;
  return list;
}

export function countMatches(list: MatchList): number {
  return (list.end - list.start) / MATCH_SIZE;
}

export function hasMatches(list: MatchList): boolean {
  return list.end > list.start;
}

export function scaleMatches(list: MatchList, factor: number): MatchList {
  const { data, start, end, scale } = list;
  return { data, start, end, scale: scale * factor };
}

/** Returns a copy that outlives the query. */
export function copyMatches({ data, start, end, scale }: MatchList): MatchList {
  if (start === end) return NO_MATCHES;
  return { data: data.slice(start, end), start: 0, end: end - start, scale };
}

/** Returns the offset of the first match at or after `document`, by exponential search. */
function seekDocument(
  data: Int32Array,
  start: number,
  end: number,
  document: number,
): number {
  let offset = start;
  while (offset < end && data[offset]! < document) {
    let step = MATCH_SIZE;
    while (offset + step * 2 < end && data[offset + step * 2]! < document) {
      step *= 2;
    }
    offset += step;
  }
  return offset;
}

/**
 * Returns the documents of both lists, with summed scores. `adjacency` is the bonus for a word of
 * `right` that directly follows one of `left`, or 'required' to keep only such documents.
 */
export function intersectMatches(
  left: MatchList,
  right: MatchList,
  adjacency: number | 'required',
): MatchList {
  const { data: leftData, end: leftEnd, scale: leftScale } = left;
  const { data: rightData, end: rightEnd, scale: rightScale } = right;
  const isPhrase = adjacency === 'required';
  const bonus = isPhrase ? 0 : adjacency;
  let leftOffset = left.start;
  let rightOffset = right.start;
  const result = allocateList(
    Math.min(leftEnd - leftOffset, rightEnd - rightOffset),
  );
  const { data } = result;
  let end = result.start;

  while (leftOffset < leftEnd && rightOffset < rightEnd) {
    const leftDocument = leftData[leftOffset]!;
    const rightDocument = rightData[rightOffset]!;
    if (leftDocument < rightDocument) {
      leftOffset = seekDocument(leftData, leftOffset, leftEnd, rightDocument);
    } else if (rightDocument < leftDocument) {
      rightOffset = seekDocument(
        rightData,
        rightOffset,
        rightEnd,
        leftDocument,
      );
    } else {
      const leftPositions = leftData[leftOffset + POSITIONS_OFFSET]!;
      const rightPositions = rightData[rightOffset + POSITIONS_OFFSET]!;
      const isAdjacent = ((leftPositions << 1) & rightPositions) !== 0;
      if (isAdjacent || !isPhrase) {
        data[end++] = leftDocument;
        data[end++] = leftPositions | rightPositions;
        data[end++] =
          ((leftData[leftOffset + SCORE_OFFSET]! * leftScale) | 0) +
          ((rightData[rightOffset + SCORE_OFFSET]! * rightScale) | 0) +
          (isAdjacent ? bonus : 0);
      }
      leftOffset += MATCH_SIZE;
      rightOffset += MATCH_SIZE;
    }
  }
  return commitList(result, end);
}

/**
 * Returns the documents of either list. One in both keeps its higher score or, given an
 * `adjacencyBonus`, is scored as in `intersectMatches`.
 */
export function unionMatchPair(
  left: MatchList,
  right: MatchList,
  adjacencyBonus?: number,
): MatchList {
  const { data: leftData, end: leftEnd, scale: leftScale } = left;
  const { data: rightData, end: rightEnd, scale: rightScale } = right;
  let leftOffset = left.start;
  let rightOffset = right.start;
  const result = allocateList(leftEnd - leftOffset + rightEnd - rightOffset);
  const { data } = result;
  let end = result.start;

  while (leftOffset < leftEnd || rightOffset < rightEnd) {
    const leftDocument =
      leftOffset < leftEnd ? leftData[leftOffset]! : END_OF_LIST;
    const rightDocument =
      rightOffset < rightEnd ? rightData[rightOffset]! : END_OF_LIST;
    let positions = 0;
    let score = 0;
    if (leftDocument <= rightDocument) {
      positions = leftData[leftOffset + POSITIONS_OFFSET]!;
      score = (leftData[leftOffset + SCORE_OFFSET]! * leftScale) | 0;
      leftOffset += MATCH_SIZE;
    }
    if (rightDocument <= leftDocument) {
      const rightPositions = rightData[rightOffset + POSITIONS_OFFSET]!;
      const rightScore =
        (rightData[rightOffset + SCORE_OFFSET]! * rightScale) | 0;
      if (adjacencyBonus === undefined) score = Math.max(score, rightScore);
      else
        score +=
          rightScore + ((positions << 1) & rightPositions ? adjacencyBonus : 0);
      positions |= rightPositions;
      rightOffset += MATCH_SIZE;
    }
    data[end++] = Math.min(leftDocument, rightDocument);
    data[end++] = positions;
    data[end++] = score;
  }
  return commitList(result, end);
}

/** Returns the documents of any list, each with its highest score. */
export function unionMatches(lists: MatchList[]): MatchList {
  if (lists.length === 1) return lists[0]!;
  const queue = lists.filter(hasMatches);
  // Merging the two shortest lists first copies each match the fewest times.
  if (queue.length > 2) queue.sort((a, b) => countMatches(b) - countMatches(a));
  while (queue.length > 1) {
    const union = unionMatchPair(queue.pop()!, queue.pop()!);
    let index = queue.length;
    for (
      ;
      index > 0 && countMatches(queue[index - 1]!) < countMatches(union);
      index--
    ) {
      queue[index] = queue[index - 1]!;
    }
    queue[index] = union;
  }
  return queue[0] ?? NO_MATCHES;
}

export function subtractMatches(
  list: MatchList,
  excluded: MatchList,
): MatchList {
  const result = allocateList(list.end - list.start);
  result.scale = list.scale;
  let end = result.start;
  let cursor = excluded.start;
  for (let offset = list.start; offset < list.end; offset += MATCH_SIZE) {
    const document = list.data[offset]!;
    cursor = seekDocument(excluded.data, cursor, excluded.end, document);
    if (cursor < excluded.end && excluded.data[cursor] === document) continue;
    result.data[end++] = document;
    result.data[end++] = list.data[offset + POSITIONS_OFFSET]!;
    result.data[end++] = list.data[offset + SCORE_OFFSET]!;
  }
  return commitList(result, end);
}
