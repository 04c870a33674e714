export const GROUP_ERROR_CODES = [] as const;
