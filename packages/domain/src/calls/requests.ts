export type CallCallables = Record<never, never>;
