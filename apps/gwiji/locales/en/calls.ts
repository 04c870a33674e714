export const calls = { errors: {}, refundReasons: {} };
