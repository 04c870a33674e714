import { MAX_CLIP_MEGABYTES, MAX_CLIP_SECONDS, MAX_FILE_MEGABYTES } from '@gwiji/domain';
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
    photos: {
      title: 'Ruhusu picha zako',
      body: 'Kwenye simu hii, kamera inahitaji kufikia picha na hifadhi yako. Iwashe kwenye mipangilio ya simu yako.',
    },
  },
  errors: {
    fileEmpty: 'Faili hilo ni tupu. Chagua jingine.',
    fileTooLarge: `Faili hilo linazidi MB ${MAX_FILE_MEGABYTES}. Chagua dogo zaidi.`,
    fileTypeUnsupported: 'Aina hiyo ya faili haitumiki hapa.',
    fileMissing: 'Kuna faili linakosekana. Liongeze tena.',
    fileNotOpened: 'Hakuna programu kwenye simu hii inayoweza kufungua faili hili.',
    clipTooLong: `Video hiyo inazidi sekunde ${MAX_CLIP_SECONDS}. Ipunguze au uchague nyingine.`,
    clipTooLarge: `Video hiyo inazidi MB ${MAX_CLIP_MEGABYTES}. Chagua ndogo zaidi.`,
    recordingEmpty: 'Hakuna kilichorekodiwa. Ongea kwa angalau sekunde moja kisha ujaribu tena.',
    recordingFailed: 'Maikrofoni imeshindwa kurekodi. Kata simu yoyote inayoitumia kisha ujaribu tena.',
    playbackFailed: 'Simu hii haiwezi kucheza rekodi hii.',
    uploadFailed: 'Upakiaji umeshindikana. Kagua mtandao wako kisha ujaribu tena.',
    uploadCancelled: 'Haujatumwa: umeghairi upakiaji.',
    uploadLimitReached: 'Halijatumwa: faili hili linazidi kikomo cha kupakia cha leo. Jaribu tena kesho.',
    downloadFailed: 'Upakuaji umeshindikana. Kagua mtandao wako kisha ujaribu tena.',
  },
};
