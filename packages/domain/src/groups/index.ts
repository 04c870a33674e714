export * from './requests';
export * from './documents';
