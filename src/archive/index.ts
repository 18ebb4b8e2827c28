export * from './ZipReader';
export * from './ZipWriter';
