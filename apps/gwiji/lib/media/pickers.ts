import { MAX_PHOTO_EDGE_PX } from '@gwiji/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { LocalFile } from './uploads';

const JPEG_QUALITY = 0.75;
const PDF_CONTENT_TYPE = 'application/pdf';

export type PhotoSource = 'camera' | 'library';

/** Re-encoding drops location data and converts HEIC files that the picker labels as JPEG. */
async function encodePickedPhoto(
  { assets }: ImagePickerResult,
  maxEdgePx: number,
): Promise<LocalFile | null> {
  const asset = assets?.[0];
  if (!asset) return null;

  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > maxEdgePx) {
    context.resize(asset.width >= asset.height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return { uri, contentType: 'image/jpeg' };
}

/** Resolves to null when the user cancels. */
export async function pickPhoto(
  source: PhotoSource,
  maxEdgePx = MAX_PHOTO_EDGE_PX,
): Promise<LocalFile | null> {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  return encodePickedPhoto(await launchPicker({ mediaTypes: 'images' }), maxEdgePx);
}

/** Returns the photo that was picked while Android had ended the app behind the picker. */
export async function recoverPickedPhoto(maxEdgePx = MAX_PHOTO_EDGE_PX): Promise<LocalFile | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? encodePickedPhoto(result, maxEdgePx) : null;
}

/** Resolves to null when the user cancels. */
export async function pickPdf(): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type: PDF_CONTENT_TYPE });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, contentType: asset.mimeType ?? PDF_CONTENT_TYPE } : null;
}
