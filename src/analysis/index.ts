export * from './corrections';
export * from './mindMap';
export * from './outputs';
export * from './skills';
export * from './speakers';
export * from './todos';
export * from './translation';
