import { MAX_CLIP_BYTES, MAX_FILE_BYTES } from '@gwiji/domain';
import { createFakeFileTransfer } from '../../../../test/fakes/fileTransfer';
import { AttachmentFiles } from './attachments';

function importMedia(type, sizeBytes) {
  const fileTransfer = { ...createFakeFileTransfer({ isOnline: true }), getSizeBytes: async () => sizeBytes };
  return new AttachmentFiles(fileTransfer, 'document/attachments').importMedia({
    type,
    uri: 'data:,media',
    contentType: 'video/mp4',
  });
}

describe('AttachmentFiles', () => {
  it('stores a clip under a name with its extension', async () => {
    expect((await importMedia('clip', MAX_CLIP_BYTES)).filePath).toMatch(
      /^document\/attachments\/[\w-]+\/media\.mp4$/,
    );
  });

  it.each([
    ['file', MAX_FILE_BYTES + 1, 'fileTooLarge'],
    ['clip', MAX_CLIP_BYTES + 1, 'clipTooLarge'],
    ['file', 0, 'fileEmpty'],
  ])('refuses a %s of %i bytes with %s', async (type, sizeBytes, errorCode) => {
    await expect(importMedia(type, sizeBytes)).rejects.toMatchObject({ errorCode });
  });
});
