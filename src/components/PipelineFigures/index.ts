export { DealRow } from './DealRow';
export { type DrillDown, DrillDownSheet } from './DrillDownSheet';
export { FigureBar, FigureScrollView, ValueChart } from './FigureCharts';
export { PipelineFigures } from './PipelineFigures';
