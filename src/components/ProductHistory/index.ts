export { ProductHistory } from './ProductHistory';
