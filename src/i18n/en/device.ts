export const device = {
  mapUnavailable: 'This build has no map. Routes, directions and warnings still work.',
} as const;
