export const AVAILABILITY_ERROR_CODES = ['slotEmpty', 'weekdayRequired', 'tooManySlots'] as const;
