export * from './ReportSheet';
