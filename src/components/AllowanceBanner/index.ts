export * from './AllowanceBanner';
