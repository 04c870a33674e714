import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface TextFileSharing {
  /** Offers `file` through the system share sheet. */
  shareFile(file: TextFile): Promise<void>;
}

export const deviceTextFileSharing: TextFileSharing = {
  // The receiving app may read the file after the sheet closes, so the system's cache eviction deletes it.
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
