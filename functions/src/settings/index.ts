export { requestAccountDeletion } from './requestAccountDeletion';
