import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS } from '@moonline/domain';
import sharp from 'sharp';

import { ApiError } from '../http/apiError.ts';

const MAX_INPUT_PIXELS = 50_000_000;
const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

// Each image is decoded once, so the cache would only hold memory.
sharp.cache(false);
// The default is a thread for each core, and each thread has its own pixel buffers.
sharp.concurrency(1);

function hasSignature(bytes: Uint8Array, signature: Buffer): boolean {
  return signature.equals(bytes.subarray(0, signature.length));
}

function throwInvalidPhoto(cause: unknown): never {
  throw new ApiError('photo_invalid', 'photo is truncated or corrupt', { cause });
}

/** Re-encodes a JPEG or PNG as an upright JPEG of bounded size that has no metadata. */
export async function encodePhoto(
  input: Uint8Array,
): Promise<{ bytes: Buffer; aspectRatio: number }> {
  if (input.length > MAX_PHOTO_BYTES) {
    throw new ApiError(
      'photo_too_large',
      `photo has ${input.length} bytes; the limit is ${MAX_PHOTO_BYTES}`,
    );
  }
  // Checked before sharp sees the input, so that its other decoders never run.
  if (!hasSignature(input, JPEG_SIGNATURE) && !hasSignature(input, PNG_SIGNATURE)) {
    throw new ApiError('photo_type_unsupported', 'photo must contain a JPEG or PNG image');
  }

  const image = sharp(input, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwInvalidPhoto);
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError(
      'photo_too_large',
      `photo has ${width * height} pixels; the limit is ${MAX_INPUT_PIXELS}`,
    );
  }
  const { data, info } = await image
    .resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidPhoto);
  return { bytes: data, aspectRatio: info.width / info.height };
}
