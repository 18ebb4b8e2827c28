export { BluetoothBanner } from './BluetoothBanner';
