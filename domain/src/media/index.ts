export * from './adtsFrames';
export * from './captureFormats';
export * from './contracts';
export * from './mediaFile';
export * from './mediaUrl';
export * from './playableCopy';
