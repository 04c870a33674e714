export const payments = {
  errors: {
    expertNotVerified: 'This needs a verified profile.',
    bookingsPaused: 'New bookings are paused.',
    outsideAvailability: 'That time is outside the opening hours.',
    studentBlocked: 'This student is blocked.',
    priceChanged: 'The price has changed. Check it and try again.',
    requestIdReused: 'This request was already sent with other details. Start again.',
  },
};
