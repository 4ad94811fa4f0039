export * from './boundingBox.ts';
export * from './distance.ts';
export * from './measuredLine.ts';
export * from './polyline.ts';
export * from './projections.ts';
