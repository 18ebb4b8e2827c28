export * from './corrections';
export * from './highlights';
export * from './mindMap';
export * from './outputEdits';
export * from './skills';
export * from './speakers';
export * from './todos';
export * from './translation';
