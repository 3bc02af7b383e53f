import { formatInteger } from '@avdar/domain';

const PROGRESS_INTERVAL_MS = 1000;
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Bidi_Control}]/gu;

interface OutputStream {
  write(text: string): unknown;
}

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Keeps users' text on one line, and shows control characters instead of letting the terminal run them. */
export function escapeText(text: string): string {
  return text
    .replace(/[\t\n\r\u2028\u2029]+/g, ' ')
    .replace(CONTROL_CHARACTER_PATTERN, escapeCharacter);
}

/** The only writer of command output: results go to `stdout`, and progress, warnings and errors to `stderr`. */
export class Terminal {
  private lastProgressTime = performance.now();

  constructor(
    readonly stdout: OutputStream,
    readonly stderr: OutputStream,
  ) {}

  printLines(lines: string[]): void {
    this.stdout.write(lines.map(line => `${escapeText(line)}\n`).join(''));
  }

  printMessage(message: string): void {
    this.stderr.write(`${escapeText(message)}\n`);
  }

  printProgress(
    stage: string,
    completedCount: number,
    totalCount: number,
  ): void {
    const time = performance.now();
    if (
      completedCount < totalCount &&
      time - this.lastProgressTime < PROGRESS_INTERVAL_MS
    )
      return;
    this.lastProgressTime = time;
    this.printMessage(
      `${stage}: ${formatInteger(completedCount)} of ${formatInteger(totalCount)}`,
    );
  }
}
