export const ACCOUNT_ERROR_CODES = [
  'partnerIdRequired',
  'partnerIdTooLong',
  'reportCategoryRequired',
  'reportDetailsRequired',
  'deletionBlocked',
  'forfeitedBalanceChanged',
] as const;
