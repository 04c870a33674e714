export * from './accountNumbers';
export * from './documents';
export * from './earnings';
export * from './payoutMethods';
export * from './requests';
export * from './withdrawals';
