export { setLineAccess } from './setLineAccess';
