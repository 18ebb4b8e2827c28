export * from './accountDeletionTexts';
export * from './legalDocument';
export * from './privacyPolicy';
export * from './report';
export * from './termsOfUse';
