export const THREAD_ERROR_CODES = [
  'threadAlreadyReplied',
  'threadNotReplied',
  'threadFinished',
  'threadNotDeclinable',
] as const;
