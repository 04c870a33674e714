import { MAX_FILE_MEGABYTES } from '@gwiji/domain';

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
  },
  errors: {
    fileEmpty: 'That file is empty. Choose another.',
    fileTooLarge: `That file is over ${MAX_FILE_MEGABYTES} MB. Choose a smaller one.`,
    fileTypeUnsupported: 'That type of file cannot be used here.',
    fileMissing: 'A file is missing. Add it again.',
    uploadFailed: 'The upload failed. Check your connection and try again.',
  },
};
