export { DeviceCard } from './DeviceCard';
