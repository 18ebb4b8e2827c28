export { ProductStateBadge, ProductStateButton } from './ProductStateButton';
