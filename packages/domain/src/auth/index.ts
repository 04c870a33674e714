export * from './contact';
export * from './requests';
export * from './signInCode';
