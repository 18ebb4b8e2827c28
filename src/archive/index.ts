export * from './ZipReader';
