export type AccountCallables = Record<never, never>;
