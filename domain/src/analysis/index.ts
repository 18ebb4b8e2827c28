export * from './aiContent';
export * from './aiItem';
export * from './aiOutput';
export * from './clientFields';
export * from './outputSource';
export * from './quoteItem';
export * from './summaryHeadings';
