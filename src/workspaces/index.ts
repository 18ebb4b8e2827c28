export * from './updateProfile';
export * from './workspace';
