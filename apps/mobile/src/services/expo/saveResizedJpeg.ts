import { MAX_PHOTO_EDGE_PIXELS } from '@moonline/domain';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/** Re-encodes `sourceUri` into the cache directory, which converts HEIC and drops all EXIF data. */
export async function saveResizedJpeg(sourceUri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  let sourceImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    sourceImage = await context.renderAsync();
    const longerSide = sourceImage.width >= sourceImage.height ? 'width' : 'height';
    // `resize` also enlarges, and it keeps the aspect ratio only when given a single side.
    if (sourceImage[longerSide] > MAX_PHOTO_EDGE_PIXELS) {
      resizedImage = await context.resize({ [longerSide]: MAX_PHOTO_EDGE_PIXELS }).renderAsync();
    }
    const outputImage = resizedImage ?? sourceImage;
    return await outputImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    resizedImage?.release();
    sourceImage?.release();
    context.release();
  }
}
