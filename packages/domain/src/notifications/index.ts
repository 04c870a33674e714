export * from './documents';
export * from './messages';
export * from './settings';
