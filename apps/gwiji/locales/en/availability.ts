import { MAX_SLOT_COUNT } from '@gwiji/domain';

export const availability = {
  title: 'Availability',
  presets: { always: 'Always', weekdays: 'Weekdays', evenings: 'Evenings' },
  allDay: 'All day',
  closed: 'Closed',
  addHours: 'Add hours',
  editHours: 'Edit hours',
  removeHours: 'Remove these hours',
  startMinute: 'From',
  endMinute: 'Until',
  overnight: 'These hours end on the next day.',
  timeZone: 'All times are East Africa Time.',
  alwaysClosedWarning: 'With no hours, students cannot ask or book.',
  errors: {
    slotEmpty: 'The start and end times must differ.',
    weekdayRequired: 'Choose at least one day.',
    tooManySlots: `You can have up to ${MAX_SLOT_COUNT} time ranges.`,
  },
};
