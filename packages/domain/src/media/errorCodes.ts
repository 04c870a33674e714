export const MEDIA_ERROR_CODES = [
  'fileEmpty',
  'fileTooLarge',
  'fileTypeUnsupported',
  'fileMissing',
  'uploadFailed',
] as const;
