export * from './comments';
export * from './dashboard';
export * from './displayNameSync';
export * from './members';
export * from './moveNote';
export * from './OrganizationApi';
export * from './releaseWarnings';
export * from './unitTree';
