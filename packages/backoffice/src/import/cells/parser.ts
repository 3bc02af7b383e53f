/** Converts the cleaned text of a cell, or throws a `CellError`. */
export type CellParser<Value> = (text: string) => Value;

/** Its message continues a sentence that starts with the cell's text: `is not a number`. */
export class CellError extends Error {}

export function requireValue<Value>(
  parse: CellParser<Value>,
): CellParser<Value> {
  return text => {
    if (text === '') throw new CellError('is empty; a value is required');
    return parse(text);
  };
}

/** A blank cell gives `blankValue`; without one, it leaves the stored value unchanged. */
export function allowBlank<Value, Blank = undefined>(
  parse: CellParser<Value>,
  blankValue?: Blank,
): CellParser<Value | Blank | undefined> {
  return text => (text === '' ? blankValue : parse(text));
}
