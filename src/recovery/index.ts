export * from './damagedFiles';
export * from './damageSummary';
export * from './orphanedMedia';
