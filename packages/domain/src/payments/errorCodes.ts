export const PAYMENT_ERROR_CODES = [
  'expertNotVerified',
  'bookingsPaused',
  'outsideAvailability',
  'studentBlocked',
  'priceChanged',
  'requestIdReused',
] as const;
