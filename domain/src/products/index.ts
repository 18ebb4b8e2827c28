export * from './keywords';
export * from './matching';
export * from './matchReasons';
export * from './product';
export * from './productForm';
