export { AnalysisGuard, type AnalysisGuardProps } from './AnalysisGuard';
