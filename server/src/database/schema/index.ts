export * from './contexts.js';
export * from './goals.js';
export * from './inbox.js';
export * from './sharing.js';
export * from './sync.js';
export * from './tasks.js';
export * from './users.js';
