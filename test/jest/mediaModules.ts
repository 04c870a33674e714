// Replacements for the native media modules. Each picker returns a small file as a data URI.
import { useState } from 'react';
import { Platform, View } from 'react-native';

const PHOTO_ASSET = { type: 'image', uri: 'data:image/jpeg,photo', width: 400, height: 400 };
export const CLIP_ASSET = {
  type: 'video',
  uri: 'data:video/mp4,clip',
  mimeType: 'video/mp4',
  duration: 8_000,
};
const PDF_ASSET = {
  uri: 'data:application/pdf,certificate',
  name: 'certificate.pdf',
  mimeType: 'application/pdf',
};

/** A test adds `camera`, `microphone` or `photos` to deny it. */
export const deniedPermissions = new Set();

/** Sets `Platform.Version`, which is the API level on Android. */
export function setSystemVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

const createPermissionMock = (permission) =>
  jest.fn(async () => ({ granted: !deniedPermissions.has(permission) }));
const createPickerMock = () =>
  jest.fn(async ({ mediaTypes }) => ({ assets: [mediaTypes === 'videos' ? CLIP_ASSET : PHOTO_ASSET] }));

const createPlayerMock = () => ({
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(async () => {}),
  setPlaybackRate: jest.fn(),
  addListener: jest.fn(() => ({ remove() {} })),
  remove: jest.fn(),
  release: jest.fn(),
});

/** The recorder of every composer. A test sets the recorded time through `durationMillis`. */
export const audioRecorder = {
  uri: 'data:audio/mp4,voice',
  durationMillis: 5_000,
  prepareToRecordAsync: async () => {},
  record() {},
  stop: async () => {},
  getStatus: () => ({ isRecording: true, durationMillis: audioRecorder.durationMillis, metering: -20 }),
};

export const audioModule = {
  AudioQuality: { MEDIUM: 0x40 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  getRecordingPermissionsAsync: createPermissionMock('microphone'),
  requestRecordingPermissionsAsync: createPermissionMock('microphone'),
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(createPlayerMock),
  useAudioRecorder: () => audioRecorder,
};

export const videoModule = {
  VideoView: View,
  useVideoPlayer: jest.fn(function useVideoPlayer() {
    return useState(createPlayerMock)[0];
  }),
};

export const documentPickerModule = { getDocumentAsync: jest.fn(async () => ({ assets: [PDF_ASSET] })) };

export const imagePickerModule = {
  UIImagePickerControllerQualityType: { Medium: 1 },
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  getCameraPermissionsAsync: createPermissionMock('camera'),
  requestCameraPermissionsAsync: createPermissionMock('camera'),
  getMediaLibraryPermissionsAsync: createPermissionMock('photos'),
  requestMediaLibraryPermissionsAsync: createPermissionMock('photos'),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: createPickerMock(),
  launchImageLibraryAsync: createPickerMock(),
};

/** Returns a manipulator context of an image that measures `size` and keeps its aspect ratio when resized. */
export function createImageContext(uri, size = PHOTO_ASSET) {
  let scale = 1;
  return {
    release() {},
    resize({ width, height }) {
      scale = width ? width / size.width : height / size.height;
    },
    async renderAsync() {
      const dimensions = { width: size.width * scale, height: size.height * scale };
      return { ...dimensions, saveAsync: async () => ({ uri, ...dimensions }), release() {} };
    },
  };
}

export const imageManipulatorModule = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn(createImageContext) },
};
