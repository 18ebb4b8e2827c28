export * from './MarkerSheet';
export * from './useMarkerEditor';
