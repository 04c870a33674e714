import { MAX_SLOT_COUNT } from '@gwiji/domain';
import type { availability as english } from '../en/availability';

export const availability: typeof english = {
  title: 'Upatikanaji',
  presets: { always: 'Muda wote', weekdays: 'Siku za kazi', evenings: 'Jioni' },
  allDay: 'Siku nzima',
  closed: 'Imefungwa',
  addHours: 'Ongeza muda',
  editHours: 'Hariri muda',
  removeHours: 'Ondoa muda huu',
  startMinute: 'Kuanzia',
  endMinute: 'Hadi',
  overnight: 'Muda huu unaisha siku inayofuata.',
  timeZone: 'Muda wote ni wa Afrika Mashariki.',
  alwaysClosedWarning: 'Bila muda wowote, wanafunzi hawawezi kuuliza wala kuweka miadi.',
  errors: {
    slotEmpty: 'Muda wa kuanza na wa kumaliza lazima utofautiane.',
    weekdayRequired: 'Chagua angalau siku moja.',
    tooManySlots: `Unaweza kuwa na hadi vipindi ${MAX_SLOT_COUNT}.`,
  },
};
