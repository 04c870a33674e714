export type TextFileSharing = object;

export const deviceTextFileSharing: TextFileSharing = {};
