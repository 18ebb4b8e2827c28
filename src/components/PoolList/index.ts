export { PoolList } from './PoolList';
