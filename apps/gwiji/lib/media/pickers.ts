import {
  DomainError,
  isContentTypeAllowed,
  MAX_CLIP_SECONDS,
  MAX_FILE_NAME_LENGTH,
  MAX_PHOTO_EDGE_PX,
  SECOND_MS,
} from '@gwiji/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerControllerQualityType,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { PickedMedia } from './attachments';

const JPEG_QUALITY = 0.75;
const UNKNOWN_CONTENT_TYPE = 'application/octet-stream';

export type PickerSource = 'camera' | 'library';

const PICKER_LAUNCHERS = { camera: launchCameraAsync, library: launchImageLibraryAsync };

/** Re-encoding drops location data and converts HEIC files that the picker labels as JPEG. */
async function encodePhoto(asset: ImagePickerAsset, maxEdgePx: number): Promise<PickedMedia> {
  const context = ImageManipulator.manipulate(asset.uri);
  // The picker's dimensions can be 0 or ignore the EXIF rotation, so the decoded image is measured.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > maxEdgePx) {
    context.resize(original.width >= original.height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, image]) nativeObject.release();
  return { type: 'photo', uri, contentType: 'image/jpeg', widthPx: width, heightPx: height };
}

/** `videoMaxDuration` limits neither the library nor every camera app, so the duration is checked here. */
function checkClip({ uri, duration, mimeType }: ImagePickerAsset): PickedMedia {
  const contentType = mimeType ?? 'video/mp4';
  if (!duration || !isContentTypeAllowed('threads', contentType)) {
    throw new DomainError(
      'fileTypeUnsupported',
      `Clip has contentType ${contentType} and duration ${duration}.`,
    );
  }
  // A camera that stops at the limit overshoots it by a fraction of a second.
  const durationSec = Math.max(1, Math.floor(duration / SECOND_MS));
  if (durationSec > MAX_CLIP_SECONDS) {
    throw new DomainError(
      'clipTooLong',
      `durationSec is ${durationSec}; expected at most ${MAX_CLIP_SECONDS}.`,
    );
  }
  return { type: 'clip', uri, contentType, durationSec };
}

/** Resolves to null when the user cancels. */
export async function pickPhoto(
  source: PickerSource,
  maxEdgePx = MAX_PHOTO_EDGE_PX,
): Promise<PickedMedia | null> {
  const { assets } = await PICKER_LAUNCHERS[source]({ mediaTypes: 'images' });
  return assets?.[0] ? encodePhoto(assets[0], maxEdgePx) : null;
}

/** Resolves to null when the user cancels. */
export async function pickClip(source: PickerSource): Promise<PickedMedia | null> {
  const { assets } = await PICKER_LAUNCHERS[source]({
    mediaTypes: 'videos',
    videoMaxDuration: MAX_CLIP_SECONDS,
    videoQuality: UIImagePickerControllerQualityType.Medium,
    // Many Android phones cannot decode the HEVC that an iPhone stores.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0] ? checkClip(assets[0]) : null;
}

/** Returns the photo or clip that was picked while Android had ended the app behind the picker. */
export async function recoverPickedMedia(maxEdgePx = MAX_PHOTO_EDGE_PX): Promise<PickedMedia | null> {
  const result = await getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  if (!asset) return null;
  return asset.type === 'video' ? checkClip(asset) : encodePhoto(asset, maxEdgePx);
}

/** Offers only files of `requiredContentType` when it is given. Resolves to null when the user cancels. */
export async function pickDocument(requiredContentType?: string): Promise<PickedMedia | null> {
  const { assets } = await getDocumentAsync({ type: requiredContentType ?? '*/*' });
  const asset = assets?.[0];
  if (!asset) return null;
  const contentType = asset.mimeType ?? requiredContentType ?? '';
  return {
    type: 'file',
    uri: asset.uri,
    contentType: isContentTypeAllowed('groups', contentType) ? contentType : UNKNOWN_CONTENT_TYPE,
    fileName: asset.name.slice(-MAX_FILE_NAME_LENGTH),
  };
}
