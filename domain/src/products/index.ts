export * from './keywords';
export * from './matching';
export * from './matchReasons';
export * from './memoizeByRecord';
export * from './product';
export * from './productForm';
