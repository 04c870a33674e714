export const OPEN_WORK_KINDS = ['questions', 'calls', 'joinRequests', 'members', 'transfers'] as const;
export type OpenWorkKind = (typeof OPEN_WORK_KINDS)[number];

/** What an expert must finish or give up before the account can be deleted. A debt is neither. */
export interface DeletionStatus {
  openCounts: Record<OpenWorkKind, number>;
  withdrawableTzs: number;
  /** A positive balance that is too small to withdraw. */
  forfeitedTzs: number;
}

export function isDeletionBlocked({ openCounts, withdrawableTzs }: DeletionStatus): boolean {
  return withdrawableTzs > 0 || OPEN_WORK_KINDS.some((kind) => openCounts[kind] > 0);
}
