export * from './amounts';
export * from './calendarNames';
export * from './contactDetails';
export * from './folding';
export * from './functionWords';
export * from './memoizeByText';
export * from './mentions';
export * from './numbers';
export * from './numberWords';
export * from './searchTerms';
export * from './sentences';
export * from './sounds';
export * from './speech';
export * from './stems';
export * from './typedDate';
export * from './typedDecimal';
export {
  isUnspacedText,
  joinCompounds,
  locateWords,
  RUN_SOURCE,
  splitWords,
  splitWrittenRuns,
  type WordLocation,
} from './words';
