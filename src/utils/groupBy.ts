export { groupBy } from '@cuemark/domain';
