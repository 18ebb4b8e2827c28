export * from './fieldDef';
export * from './fieldForm';
export * from './money';
export * from './starterSkills';
export * from './templates';
export * from './visibleValues';
