const MAX_ISSUE_COUNT = 200;

interface RowIssue {
  /** As a spreadsheet shows it, counted from 1. */
  rowNumber: number;
  column?: string;
  cause: string;
}

/** A fault in the imported file. Nothing was changed. */
export class ImportError extends Error {
  constructor(
    message: string,
    readonly issues: RowIssue[] = [],
  ) {
    super(message);
  }
}

/** Collects the issues of one import, so that staff can correct them all at once. */
export class Diagnostics {
  readonly warnings = new Set<string>();
  private readonly issues: RowIssue[] = [];

  get hasIssues(): boolean {
    return this.issues.length > 0;
  }

  addIssue(rowNumber: number, column: string | undefined, cause: string): void {
    // A cell that failed to parse is also absent in later checks; its first cause is the real one.
    if (
      this.issues.some(
        issue => issue.rowNumber === rowNumber && issue.column === column,
      )
    )
      return;
    this.issues.push({ rowNumber, column, cause });
    if (this.issues.length === MAX_ISSUE_COUNT) this.throwIfInvalid();
  }

  throwIfInvalid(): void {
    if (!this.hasIssues) return;
    const { length } = this.issues;
    throw new ImportError(
      `The file has ${length === MAX_ISSUE_COUNT ? 'at least ' : ''}${length} ${length === 1 ? 'error' : 'errors'}.`,
      this.issues.toSorted((left, right) => left.rowNumber - right.rowNumber),
    );
  }
}
