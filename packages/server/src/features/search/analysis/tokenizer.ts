import { normalizeWord } from './letters';
import { isPreposition, isStopWord } from './stopWords';
import { findUnit, type Unit } from './units';

export interface Token {
  /** A normalized word, or a number's digits. */
  text: string;
  isNumber: boolean;
  unit: Unit | undefined;
  /** Whether this is a number, or one or two letters, inside a model code such as WV-9496MG. */
  isCodePart: boolean;
  /** Whether a preposition occurs anywhere before this token. */
  followsPreposition: boolean;
  /** Offsets in the source text; a number's range includes its unit. */
  start: number;
  end: number;
}

export const MAX_CODE_LETTERS = 2;
const MAX_TOKEN_LENGTH = 40;

// Group 1 is a number with thousands separators, group 2 any other number.
const TOKEN_PATTERN =
  /([1-9]\d{0,2}(?:,\d{3}|[ \u00a0]000)+(?!\d))|(\d+(?:\.\d+|,\d\d?(?!\d))?)|\p{L}[\p{L}\p{M}]*(?:['’]\p{L}+)*/gu;
// Group 1 is an inch mark, group 2 a possible unit name.
const UNIT_PATTERN =
  /\s?(["”“″]|''|’’)|[\s-]?([mм][2²](?![\d\p{L}])|\p{L}+)/iuy;
const CODE_SEPARATOR_PATTERN = /[-‐‑–_./]/;
const DIGIT_GROUPS_PATTERN = new RegExp(
  `^\\d+(?:${CODE_SEPARATOR_PATTERN.source}\\d+)+`,
);
const DIMENSION_SEPARATOR_PATTERN = /^\s?[xх×*]\s?$/i;

function scanTokens(text: string): Token[] {
  const tokens: Token[] = [];
  TOKEN_PATTERN.lastIndex = 0;
  for (let match; (match = TOKEN_PATTERN.exec(text));) {
    const digits = match[1]?.replace(/\D/g, '') ?? match[2]?.replace(',', '.');
    let unit: Unit | undefined;
    if (digits) {
      UNIT_PATTERN.lastIndex = TOKEN_PATTERN.lastIndex;
      const unitMatch = UNIT_PATTERN.exec(text);
      if (unitMatch) unit = findUnit(unitMatch[2]?.toLowerCase() ?? 'inch');
      if (unit) TOKEN_PATTERN.lastIndex = UNIT_PATTERN.lastIndex;
    }
    const tokenText = digits?.includes('.')
      ? String(Number(digits))
      : (digits ?? normalizeWord(match[0]));
    if (!tokenText) continue;
    tokens.push({
      text: tokenText.slice(0, MAX_TOKEN_LENGTH),
      isNumber: digits !== undefined,
      unit,
      isCodePart: false,
      followsPreposition: false,
      start: match.index,
      end: TOKEN_PATTERN.lastIndex,
    });
  }
  return tokens;
}

/** Rewrites `160x200 cm` as `160 cm`, `200 cm`. */
function expandDimensions(tokens: Token[], text: string): void {
  for (let index = tokens.length - 1; index > 0; index--) {
    const token = tokens[index]!;
    if (!token.isNumber) continue;
    const hasLetter = !tokens[index - 1]!.isNumber;
    const previous = tokens[hasLetter ? Math.max(index - 2, 0) : index - 1]!;
    if (
      previous.isNumber &&
      DIMENSION_SEPARATOR_PATTERN.test(text.slice(previous.end, token.start))
    ) {
      previous.unit ??= token.unit;
      if (hasLetter) tokens.splice(--index, 1);
    }
  }
}

function markCodeParts(tokens: Token[], text: string): void {
  for (let index = 1; index < tokens.length; index++) {
    const left = tokens[index - 1]!;
    const right = tokens[index]!;
    const gapLength = right.start - left.end;
    if (
      left.isNumber !== right.isNumber &&
      (gapLength === 0 ||
        (gapLength === 1 && CODE_SEPARATOR_PATTERN.test(text[left.end]!)))
    ) {
      for (const token of [left, right]) {
        token.isCodePart =
          token.isNumber || token.text.length <= MAX_CODE_LETTERS;
      }
    }
  }
}

/** Splits indexed text or a query into words and numbers. Stop words remain only if there is nothing else. */
export function tokenizeText(text: string): Token[] {
  const tokens = scanTokens(text);
  expandDimensions(tokens, text);
  markCodeParts(tokens, text);

  const contentTokens: Token[] = [];
  let followsPreposition = false;
  for (const [index, token] of tokens.entries()) {
    if (token.isCodePart || !isStopWord(token.text, tokens[index - 1]?.text)) {
      token.followsPreposition = followsPreposition;
      contentTokens.push(token);
    } else if (contentTokens.length > 0 && isPreposition(token.text)) {
      followsPreposition = true;
    }
  }
  return contentTokens.length > 0 ? contentTokens : tokens;
}

/** Joins the digit groups of a model code that start at `token`: HD9252/90 gives 925290. */
export function joinDigitGroups(text: string, token: Token): Token | undefined {
  if (!token.isNumber || !token.isCodePart || token.unit) return;
  const groups = DIGIT_GROUPS_PATTERN.exec(text.slice(token.start))?.[0];
  return groups
    ? { ...token, text: groups.replace(/\D/g, '').slice(0, MAX_TOKEN_LENGTH) }
    : undefined;
}

export function replaceToken(
  text: string,
  token: Token,
  replacement: string,
): string {
  return text.slice(0, token.start) + replacement + text.slice(token.end);
}
