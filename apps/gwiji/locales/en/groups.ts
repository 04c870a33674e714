export const groups = { errors: {}, refundReasons: {}, title: 'Groups' };
