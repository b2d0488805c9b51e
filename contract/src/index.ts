export * from './ai';
export * from './errors';
export * from './limits';
export * from './weather';
