export { FloatingButton } from './FloatingButton';
