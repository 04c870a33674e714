// Replacements for the native media modules. Each picker returns a small file as a data URI.
const PHOTO_ASSET = { uri: 'data:image/jpeg,photo', width: 400, height: 400 };
const PDF_ASSET = {
  uri: 'data:application/pdf,certificate',
  name: 'certificate.pdf',
  mimeType: 'application/pdf',
};

const createGrantedPermissionMock = () => jest.fn(async () => ({ granted: true }));

export const audioModule = {
  getRecordingPermissionsAsync: createGrantedPermissionMock(),
  requestRecordingPermissionsAsync: createGrantedPermissionMock(),
};

export const documentPickerModule = { getDocumentAsync: jest.fn(async () => ({ assets: [PDF_ASSET] })) };

export const imagePickerModule = {
  getCameraPermissionsAsync: createGrantedPermissionMock(),
  requestCameraPermissionsAsync: createGrantedPermissionMock(),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(async () => ({ assets: [PHOTO_ASSET] })),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [PHOTO_ASSET] })),
};

export const imageManipulatorModule = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: jest.fn((uri) => ({
      resize: jest.fn(),
      release: jest.fn(),
      renderAsync: async () => ({ saveAsync: async () => ({ ...PHOTO_ASSET, uri }), release: jest.fn() }),
    })),
  },
};
