/** A TextFileSharing that records its files. */
export function createFakeTextFileSharing() {
  const sharedFiles = [];
  return { sharedFiles, shareFile: async (file) => void sharedFiles.push(file) };
}
