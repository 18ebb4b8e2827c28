export * from './capabilities';
export * from './contracts';
export * from './durationLimit';
export * from './job';
export * from './languages';
export * from './restoredResults';
export * from './statusMachine';
export * from './transcriptPage';
