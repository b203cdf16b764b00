export { carrier } from './api/carrier';
export { eventQueued } from './deliverEvents';
