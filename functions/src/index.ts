export * from './account';
export * from './points';
