export { settleCall } from './once/settleCall';
export { scheduledWork } from './schedule/scheduledWork';
export * from './account';
export * from './billing';
export * from './plan';
export * from './prospect';
export * from './settings';
export * from './share';
export * from './support';
