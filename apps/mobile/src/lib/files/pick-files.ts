import { filePathOf, MAX_FILE_MB, type StoredFile } from '@defray/core';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Image } from 'react-native';
import { ApiError } from '../api';
import { newId } from '../ids';
import { StorageError } from '../storage-error';
import { dropPicked, dropUnsent, keepUnsent, readPicked } from './file-store';

// A limit on the area and not on a side keeps a long till roll legible.
const MAX_PIXELS = 4_000_000;
const JPEG_QUALITY = 0.75;

export type FileSource = 'camera' | 'gallery' | 'file';

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  /** A photo's size in pixels. A file that has none is kept byte for byte. */
  photo?: { width: number; height: number };
}

export class CameraDenied extends Error {}

const photoOf = ({ uri, fileName, mimeType, width, height }: ImagePickerAsset): PickedFile => ({
  uri,
  name: fileName ?? 'photo.jpg',
  mimeType: mimeType ?? 'image/jpeg',
  // A browser gives no size for a picture that it cannot draw.
  photo: width > 0 ? { width, height } : undefined,
});

const sizeOf = (uri: string) =>
  new Promise<PickedFile['photo']>((resolve) =>
    Image.getSize(
      uri,
      (width, height) => resolve({ width, height }),
      () => resolve(undefined),
    ),
  );

/** A camera's picture is a photo however it is picked. */
const fileOf = async ({ uri, name, mimeType }: DocumentPickerAsset): Promise<PickedFile> => ({
  uri,
  name,
  mimeType: mimeType || 'application/octet-stream',
  photo: /^image\/(jpeg|hei[cf])$/.test(mimeType ?? '') ? await sizeOf(uri) : undefined,
});

/** Resolves to nothing if the user backs out. */
export async function pickFiles(source: FileSource): Promise<PickedFile[]> {
  if (source === 'file') {
    const { assets } = await getDocumentAsync({ multiple: true });
    return Promise.all((assets ?? []).map(fileOf));
  }
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) throw new CameraDenied();
  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ mediaTypes: 'images' })
    : launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true }));
  return (assets ?? []).map(photoOf);
}

/** Android may end the app while the camera is open. It hands the photo over once, after the next start. */
export async function recoverPhotos(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []).map(photoOf) : [];
}

/** One file, for a screen that sends it at once and keeps nothing. */
export async function pickBytes(): Promise<{ name: string; bytes: ArrayBuffer } | undefined> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return undefined;
  if ((asset.size ?? 0) > MAX_FILE_MB * 2 ** 20)
    throw ApiError.of({ code: 'too_large', params: { limitMb: MAX_FILE_MB } });
  return { name: asset.name, bytes: await readPicked(asset.uri) };
}

/** Drawing a photo anew also turns it upright and leaves its location behind. */
async function compressed(file: PickedFile): Promise<PickedFile> {
  if (!file.photo) return file;
  const { width, height } = file.photo;
  const scale = Math.sqrt(MAX_PIXELS / (width * height));
  const context = ImageManipulator.manipulate(file.uri);
  if (scale < 1) context.resize({ width: Math.round(width * scale) });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return { uri, name: `${file.name.replace(/\.\w+$/, '')}.jpg`, mimeType: 'image/jpeg' };
}

/** For a photo that must leave nothing behind on the device. */
export async function takeBytes(picked: PickedFile): Promise<ArrayBuffer> {
  const { uri } = await compressed(picked);
  return readPicked(uri).finally(() => [uri, picked.uri].forEach(dropPicked));
}

/** Puts a picked file into the app's own storage, under the id that it will have on the server. */
export async function keepFile(picked: PickedFile): Promise<StoredFile> {
  const id = newId();
  const { uri, name, mimeType } = await compressed(picked);
  const size = await keepUnsent(id, uri).catch((error: unknown) => Promise.reject(new StorageError(error)));
  if (size > 0 && size <= MAX_FILE_MB * 2 ** 20)
    return { id, path: filePathOf(id), name: name.slice(-255), mimeType, size };

  await dropUnsent(id);
  throw ApiError.of(size === 0 ? { code: 'file_empty' } : { code: 'too_large', params: { limitMb: MAX_FILE_MB } });
}
