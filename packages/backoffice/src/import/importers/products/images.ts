import { availableParallelism } from 'node:os';
import path from 'node:path';

import pLimit from 'p-limit';

import { PRODUCT_MEDIA_PATH } from '@avdar/domain';

import {
  storeProductImage,
  validateProductImage,
} from '../../../productImages';
import { ImportError } from '../../diagnostics';
import type { ImportContext, ImportRow } from '../../importer';
import { readBoundedFile } from '../../readBoundedFile';

export const MAX_IMAGE_MEGABYTES = 30;

/** Returns the URL of the image file that `reference` names. */
async function importImage(
  reference: string,
  { sourceDirectory, mediaDirectory, dryRun, diagnostics }: ImportContext,
): Promise<string> {
  if (/^https?:/i.test(reference)) {
    throw new ImportError(
      `"${reference}" is a web address; save the image beside the imported file and give its file name`,
    );
  }
  const filePath = path.resolve(
    sourceDirectory,
    reference.replaceAll('\\', '/'),
  );
  // A supplier's file must not be able to publish other pictures from this computer.
  if (!filePath.startsWith(path.join(sourceDirectory, path.sep))) {
    throw new ImportError(
      `"${reference}" is outside the directory of the imported file`,
    );
  }
  const image = await readBoundedFile(filePath, MAX_IMAGE_MEGABYTES);
  try {
    return await (mediaDirectory && !dryRun && !diagnostics.hasIssues
      ? storeProductImage(mediaDirectory, image)
      : validateProductImage(image));
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw new ImportError(
      `"${reference}" ${syscall ? 'cannot be written to the media directory' : 'is not a readable image'} (${message})`,
    );
  }
}

/** Stores each distinct image file that `rows` name, and returns the URLs by file reference. */
export async function importImages(
  rows: ImportRow<{ images: string[] }>[],
  context: ImportContext,
): Promise<Map<string, string>> {
  const rowNumberByReference = new Map<string, number>();
  for (const { rowNumber, values } of rows) {
    for (const reference of values.images ?? []) {
      const isStored = reference.startsWith(`${PRODUCT_MEDIA_PATH}/`);
      if (!isStored && !rowNumberByReference.has(reference))
        rowNumberByReference.set(reference, rowNumber);
    }
  }
  if (
    rowNumberByReference.size > 0 &&
    !context.mediaDirectory &&
    !context.dryRun
  ) {
    throw new ImportError(
      "The file names images, so MEDIA_DIRECTORY or --media-directory must give the server's media directory.",
    );
  }

  const urlByReference = new Map<string, string>();
  const limit = pLimit(availableParallelism());
  const tasks = [...rowNumberByReference].map(([reference, rowNumber]) =>
    limit(async () => {
      try {
        urlByReference.set(reference, await importImage(reference, context));
        context.onProgress(
          'Resizing images',
          urlByReference.size,
          rowNumberByReference.size,
        );
      } catch (error) {
        context.diagnostics.addIssue(
          rowNumber,
          'images',
          (error as Error).message,
        );
      }
    }),
  );
  await Promise.all(tasks).finally(limit.clearQueue);
  return urlByReference;
}
