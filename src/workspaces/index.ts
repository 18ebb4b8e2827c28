export * from './readWorkspace';
export * from './updateProfile';
export * from './workspace';
