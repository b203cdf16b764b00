export { groupBy } from '@domain/groupBy';
