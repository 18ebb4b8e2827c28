export { Card, ReadingCard } from './Card';
