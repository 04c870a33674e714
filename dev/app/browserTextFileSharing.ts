export const browserTextFileSharing = {};
