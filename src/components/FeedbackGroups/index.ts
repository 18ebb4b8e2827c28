export { FeedbackGroups } from './FeedbackGroups';
