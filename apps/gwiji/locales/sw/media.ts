import { MAX_FILE_MEGABYTES } from '@gwiji/domain';
import type { media as english } from '../en/media';

export const media: typeof english = {
  permissions: {
    camera: {
      title: 'Ruhusu kamera',
      body: 'Gwiji inahitaji kamera kwa picha, video fupi na simu za video. Iwashe kwenye mipangilio ya simu yako.',
    },
    microphone: {
      title: 'Ruhusu maikrofoni',
      body: 'Gwiji inahitaji maikrofoni kwa ujumbe wa sauti na simu. Iwashe kwenye mipangilio ya simu yako.',
    },
  },
  errors: {
    fileEmpty: 'Faili hilo ni tupu. Chagua jingine.',
    fileTooLarge: `Faili hilo linazidi MB ${MAX_FILE_MEGABYTES}. Chagua dogo zaidi.`,
    fileTypeUnsupported: 'Aina hiyo ya faili haitumiki hapa.',
    fileMissing: 'Kuna faili linakosekana. Liongeze tena.',
    uploadFailed: 'Upakiaji umeshindikana. Kagua mtandao wako kisha ujaribu tena.',
  },
};
