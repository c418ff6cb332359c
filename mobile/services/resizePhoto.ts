import { PHOTO_LONGEST_SIDE } from '@founder-video/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Always re-encodes, which turns HEIC into JPEG and leaves the location on the phone. */
export async function resizePhoto(uri: string, mimeType: string | undefined): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  try {
    // The picker's width and height can be missing, or from before the photo was turned upright.
    let image = await editor.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > PHOTO_LONGEST_SIDE) {
      editor.resize({ [width > height ? 'width' : 'height']: PHOTO_LONGEST_SIDE });
      const original = image;
      image = await editor.renderAsync();
      original.release();
    }
    // As JPEG, the clear parts of a logo would turn black.
    const mayBeClear = /png|webp|gif/.test(mimeType ?? '');
    const format = mayBeClear ? SaveFormat.PNG : SaveFormat.JPEG;
    const saved = await image.saveAsync({ format, compress: 0.9 });
    image.release();
    return saved.uri;
  } finally {
    editor.release();
  }
}
