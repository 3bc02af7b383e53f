/** Only XLSX has date cells. */
export type Cell = string | Date;

/** The rows of a file, with empty ones kept so that an index gives the row number. */
export type Sheet = Cell[][];

export const MAX_ROW_COUNT = 2_000_000;
/** The header must be among this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;
