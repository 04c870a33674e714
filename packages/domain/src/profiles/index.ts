export * from './disciplines';
export * from './documents';
export * from './rates';
export * from './requests';
