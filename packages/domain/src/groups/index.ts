export * from './documents';
export * from './groupDetails';
export * from './memberSearch';
export * from './requests';
export * from './subscriptions';
