export { ProgressBar, ProgressRing } from './Progress';
