import { MAX_CLIP_MEGABYTES, MAX_CLIP_SECONDS, MAX_FILE_MEGABYTES } from '@gwiji/domain';

export const media = {
  permissions: {
    camera: {
      title: 'Allow the camera',
      body: 'Gwiji needs the camera for photos, clips and video calls. Turn it on in your phone’s settings.',
    },
    microphone: {
      title: 'Allow the microphone',
      body: 'Gwiji needs the microphone for voice notes and calls. Turn it on in your phone’s settings.',
    },
    photos: {
      title: 'Allow your photos',
      body: 'On this phone the camera needs access to your photos and storage. Turn it on in your phone’s settings.',
    },
  },
  errors: {
    fileEmpty: 'That file is empty. Choose another.',
    fileTooLarge: `That file is over ${MAX_FILE_MEGABYTES} MB. Choose a smaller one.`,
    fileTypeUnsupported: 'That type of file cannot be used here.',
    fileMissing: 'A file is missing. Add it again.',
    fileNotOpened: 'No app on this phone can open this file.',
    clipTooLong: `That clip is longer than ${MAX_CLIP_SECONDS} seconds. Trim it or choose another.`,
    clipTooLarge: `That clip is over ${MAX_CLIP_MEGABYTES} MB. Choose a smaller one.`,
    recordingEmpty: 'Nothing was recorded. Speak for at least a second and try again.',
    recordingFailed: 'The microphone could not record. End any call that is using it and try again.',
    playbackFailed: 'This phone cannot play this recording.',
    uploadFailed: 'The upload failed. Check your connection and try again.',
    uploadCancelled: 'Not sent: you cancelled the upload.',
    uploadLimitReached: 'Not sent: this file goes over today’s upload limit. Try again tomorrow.',
    downloadFailed: 'The download failed. Check your connection and try again.',
  },
};
