import { readFile, stat } from 'node:fs/promises';

import { BYTES_PER_MEGABYTE } from '@avdar/domain';

import { ImportError } from './diagnostics';

export async function readBoundedFile(
  filePath: string,
  maxMegabytes: number,
): Promise<Buffer> {
  try {
    if ((await stat(filePath)).size <= maxMegabytes * BYTES_PER_MEGABYTE)
      return await readFile(filePath);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new ImportError(
      `Cannot read ${filePath}: ${code === 'ENOENT' ? 'no such file' : message}.`,
    );
  }
  throw new ImportError(
    `${filePath} is larger than the limit of ${maxMegabytes} MB.`,
  );
}
