export const BYTES_PER_KILOBYTE = 1_024;
export const BYTES_PER_MEGABYTE = 1_024 * BYTES_PER_KILOBYTE;
export const MAX_FILE_MEGABYTES = 25;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_PHOTO_EDGE_PX = 1_600;
export const MAX_DOWNLOAD_URL_COUNT = 30;

export const MAX_VOICE_SECONDS = 180;
export const WAVEFORM_BAR_COUNT = 28;

export const MAX_CLIP_SECONDS = 60;
export const MAX_CLIP_MEGABYTES = 150;
export const MAX_CLIP_BYTES = MAX_CLIP_MEGABYTES * BYTES_PER_MEGABYTE;
/** The sender confirms the size of a larger clip. */
export const LARGE_CLIP_BYTES = 10 * BYTES_PER_MEGABYTE;
