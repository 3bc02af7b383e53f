import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import type { FastifyRequest } from 'fastify';

import {
  BYTES_PER_MEGABYTE,
  MAX_MEDIA_BYTES,
  MEDIA_TOO_LARGE_CODES,
  type MediaType,
} from '@avdar/domain';

import { ApiError } from '../../http/errors';
import { detectMediaType, SIGNATURE_BYTE_COUNT } from './detectMediaType';

function checkByteCount(type: MediaType, byteCount: number): void {
  if (byteCount <= MAX_MEDIA_BYTES[type]) return;
  const maxMegabytes = MAX_MEDIA_BYTES[type] / BYTES_PER_MEGABYTE;
  throw new ApiError(
    MEDIA_TOO_LARGE_CODES[type],
    `the ${type} exceeds ${maxMegabytes} MB`,
    { maxMegabytes },
  );
}

async function* readFileField(request: FastifyRequest): AsyncIterable<Buffer> {
  try {
    // request.file() never settles if the connection closed before the call.
    if (request.raw.readableAborted) throw new Error('the request was aborted');
    const part = await request.file();
    if (part?.fieldname !== 'file') throw new Error('the field is missing');
    yield* part.file;
  } catch (error) {
    throw new ApiError(
      'INVALID_REQUEST',
      `the body must be multipart/form-data with one file in the field "file": ${(error as Error).message}`,
    );
  }
}

/** Streams the uploaded file to `outputPath`, and stops at the first chunk that breaks a rule. */
export async function receiveFile(
  request: FastifyRequest,
  outputPath: string,
): Promise<MediaType> {
  let signature = Buffer.alloc(0);
  let type: MediaType | undefined;
  let byteCount = 0;

  async function* checkChunks(): AsyncIterable<Buffer> {
    for await (const chunk of readFileField(request)) {
      byteCount += chunk.length;
      if (!type) signature = Buffer.concat([signature, chunk]);
      if (byteCount >= SIGNATURE_BYTE_COUNT) {
        type ??= await detectMediaType(signature);
        checkByteCount(type, byteCount);
      }
      yield chunk;
    }
  }

  await pipeline(checkChunks, createWriteStream(outputPath, { flush: true }));
  return type ?? detectMediaType(signature);
}
