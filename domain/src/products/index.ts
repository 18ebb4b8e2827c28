export * from './keywords';
export * from './matchConflicts';
export * from './matching';
export * from './matchReasons';
export * from './product';
export * from './productForm';
