export * from './DeviceManager';
export * from './deviceState';
