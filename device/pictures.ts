import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { Failure } from '@/domain/failure';
import { limits } from '@/domain/limits';
import type { Picture } from '@/domain/periodical';

// A very detailed picture may not fit one document at the first size.
const LONGEST_SIDES = [1280, 800];

const pickAndShrink = async (): Promise<Picture | undefined> => {
  const picked = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!picked) return undefined;
  const original = await ImageManipulator.manipulate(picked.uri).renderAsync();

  for (const side of LONGEST_SIDES) {
    const scale = Math.min(1, side / Math.max(original.width, original.height));
    const width = Math.max(1, Math.round(original.width * scale));
    const resized = await ImageManipulator.manipulate(picked.uri).resize({ width }).renderAsync();
    // Encoding it afresh also drops the place where it was taken.
    const { base64: data, height } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.75, base64: true });
    if (data && data.length <= limits.imageData) return { data, width, height };
  }
  throw new Failure('badImage');
};

export const pickPicture = () =>
  pickAndShrink().catch((cause: unknown) => Promise.reject(new Failure('badImage', cause)));
