import type { TextFileSharing } from '@gwiji/app/services/textFileSharing';

/** Downloads the file, because a desktop browser has no share sheet. */
export const browserTextFileSharing: TextFileSharing = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
