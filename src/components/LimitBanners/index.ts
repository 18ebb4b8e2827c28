export * from './LimitBanners';
