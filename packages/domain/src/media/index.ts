export * from './contentTypes';
export * from './limits';
export * from './objectPaths';
export * from './requests';
