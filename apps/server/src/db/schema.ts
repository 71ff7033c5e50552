export * from './tables/accounts.ts';
export * from './tables/limits.ts';
export * from './tables/logs.ts';
export * from './tables/notifications.ts';
export * from './tables/relationships.ts';
export * from './tables/reports.ts';
