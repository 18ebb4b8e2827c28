export * from './aiContent';
export * from './aiItem';
export * from './aiOutput';
export * from './clientFields';
