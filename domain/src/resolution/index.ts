export * from './matchItems';
export * from './resolvedNote';
export * from './resolveNote';
export * from './speakerLabels';
export { deriveTodoId, matchTodos } from './resolveTodos';
