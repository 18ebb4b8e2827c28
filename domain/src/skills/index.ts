export * from './skill';
export * from './skillPlan';
