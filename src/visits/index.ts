export * from './brief';
export * from './findNamedClient';
export * from './followUpMessage';
export * from './linkProducts';
export * from './ownerReport';
export * from './promises';
export * from './readVisit';
export * from './readRecap';
