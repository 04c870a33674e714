export type GroupCallables = Record<never, never>;
