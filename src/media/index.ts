export * from './AutomaticUploads';
export * from './backupExclusion';
export * from './backupStatus';
export * from './fileCleanup';
export * from './MediaTransfers';
export * from './readMediaSizes';
export * from './recordFiles';
