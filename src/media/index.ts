export * from './automaticUploads';
export * from './fileCleanup';
export * from './MediaTransfers';
