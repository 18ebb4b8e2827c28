export * from './csvReports';
export * from './weekReport';
