export * from './documents';
export * from './requests';
export * from './settlement';
export * from './signals';
export * from './timing';
