export { OptionCard } from './OptionCard';
