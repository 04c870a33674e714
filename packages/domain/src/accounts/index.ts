export * from './blocks';
export * from './deletion';
export * from './reports';
export * from './requests';
