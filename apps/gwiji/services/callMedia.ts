export type CallMedia = object;
