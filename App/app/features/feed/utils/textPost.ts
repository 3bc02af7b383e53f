import Color from 'color';

import { countCharacters } from '@avdar/domain';

import type { Size } from './layout';

const MIN_FONT_SIZE = 14;
const FONT_SIZES = [32, 28, 24, 21, 18, 16, MIN_FONT_SIZE];
const LINE_HEIGHT_RATIO = 1.3;
// In ems: bold Cyrillic, plus the space that wrapping leaves at line ends.
const CHARACTER_WIDTH = 0.72;
// Truncated text is repeated as a caption, which raises the author line.
const CAPTION_CLEARANCE = 100;
// At this luminance, black and white text have the same contrast, 4.58.
const LIGHT_BACKGROUND_LUMINANCE = 0.179;

/** Returns black or white, whichever reads better on the `#RRGGBB` background. */
export function getTextColor(backgroundColor: string): string {
  return Color(backgroundColor).luminosity() > LIGHT_BACKGROUND_LUMINANCE
    ? '#000000'
    : '#FFFFFF';
}

export interface FittedText {
  fontSize: number;
  lineHeight: number;
  /** Set if the text does not fit at the smallest size. */
  maxLineCount?: number;
}

function findFontSize(text: string, area: Size): number | undefined {
  // An emoji is about two letters wide.
  const lineLengths = text
    .split('\n')
    .map(line => Math.min(line.length, 2 * countCharacters(line)) || 1);
  return FONT_SIZES.find(fontSize => {
    const columnCount = area.width / (fontSize * CHARACTER_WIDTH);
    const rowCount = lineLengths.reduce(
      (sum, length) => sum + Math.ceil(length / columnCount),
      0,
    );
    return rowCount * fontSize * LINE_HEIGHT_RATIO <= area.height;
  });
}

/** Chooses the largest size at which `text` fits `area`. */
export function fitText(text: string, area: Size): FittedText {
  const fittingSize = findFontSize(text, area);
  const fontSize = fittingSize ?? MIN_FONT_SIZE;
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const maxLineCount = Math.max(
    1,
    Math.floor((area.height - CAPTION_CLEARANCE) / lineHeight),
  );
  return {
    fontSize,
    lineHeight,
    maxLineCount: fittingSize ? undefined : maxLineCount,
  };
}
