export * from './contracts';
export * from './mediaFile';
export * from './mediaUrl';
export * from './playableCopy';
