import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { CLIP_ASSET, createImageContext } from '../../../../test/jest/mediaModules';
import { pickClip, pickDocument, pickPhoto } from './pickers';

describe('pickPhoto', () => {
  it.each([
    [4_000, 3_000, 1_600, 1_200],
    [3_000, 4_000, 1_200, 1_600],
    [800, 600, 800, 600],
  ])('encodes %i × %i as a JPEG of %i × %i', async (width, height, widthPx, heightPx) => {
    ImageManipulator.manipulate.mockImplementationOnce((uri) => createImageContext(uri, { width, height }));

    expect(await pickPhoto('library')).toMatchObject({ contentType: 'image/jpeg', widthPx, heightPx });
  });
});

describe('pickClip', () => {
  const selectClip = (overrides) =>
    launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ ...CLIP_ASSET, ...overrides }] });

  it('accepts a clip that the camera stopped just after the limit', async () => {
    selectClip({ duration: 60_600 });

    expect(await pickClip('library')).toMatchObject({ durationSec: 60 });
  });

  it.each([
    [{ duration: 61_000 }, 'clipTooLong'],
    [{ duration: null }, 'fileTypeUnsupported'],
    [{ mimeType: 'video/x-msvideo' }, 'fileTypeUnsupported'],
  ])('refuses %j with %s', async (overrides, errorCode) => {
    selectClip(overrides);

    await expect(pickClip('library')).rejects.toMatchObject({ errorCode });
  });
});

describe('pickDocument', () => {
  it('accepts a file of unknown type', async () => {
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'data:,rows', name: 'survey.sav' }] });

    expect(await pickDocument()).toMatchObject({
      fileName: 'survey.sav',
      contentType: 'application/octet-stream',
    });
  });
});
