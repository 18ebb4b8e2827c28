export * from './UsageScreen';
