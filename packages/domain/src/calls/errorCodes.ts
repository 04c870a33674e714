export const CALL_ERROR_CODES = [] as const;
