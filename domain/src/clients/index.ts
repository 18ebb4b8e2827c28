export * from './client';
export * from './clientForm';
export * from './clientSearch';
export * from './followUp';
export * from './followUpActivity';
export * from './followUpForm';
export * from './risk';
export * from './suggestionDecision';
