import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { PhotoProcessor } from "../domain/ports/photos";

// Enough to read a photographed A4 page.
const MAX_SIDE_PIXELS = 2_000;
const JPEG_QUALITY = 0.7;

export function createPhotoProcessor(): PhotoProcessor {
  return {
    async shrinkPhoto(uri) {
      const context = ImageManipulator.manipulate(uri);
      const original = await context.renderAsync();
      if (Math.max(original.width, original.height) > MAX_SIDE_PIXELS) {
        context.resize(
          original.width >= original.height
            ? { width: MAX_SIDE_PIXELS }
            : { height: MAX_SIDE_PIXELS },
        );
      }
      const image = await context.renderAsync();
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      for (const nativeObject of [original, image, context]) nativeObject.release();
      return result.uri;
    },
  };
}
