export * from './bookingStatus';
export * from './slots';
