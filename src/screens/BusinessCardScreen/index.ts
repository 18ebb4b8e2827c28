export { BusinessCardScreen } from './BusinessCardScreen';
