export * from './account';
export * from './events';
export * from './groups';
export * from './points';
export * from './publicNames';
export * from './rankings';
export * from './staticPages';
export * from './transfer';
