export { Banner } from './Banner';
export { BannerQueue } from './bannerQueue';
