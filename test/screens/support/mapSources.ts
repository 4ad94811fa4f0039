import { getMapProps } from '.';

/** The properties of each feature that the visible map draws from `sourceId`. */
export function getSourceProperties(sourceId) {
  const source = getMapProps().sources.find(({ id }) => id === sourceId);
  return source?.data.features.map(feature => feature.properties) ?? [];
}
