export * from './documents';
export * from './messages';
