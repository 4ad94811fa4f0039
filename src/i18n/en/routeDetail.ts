export const routeDetail = {
  title: 'Route detail',
  map: 'Map of the route',
  compliant: 'Compliant',
  time: 'Time',
  distance: 'Distance',
  warnings: 'Warnings',
  start: 'Start',
  failed: { title: 'This route is no longer compliant', action: 'Plan again' },
  pilot: { title: 'Pilot required', message: 'At {{structures}}.' },
  permitSpeed: 'The permit limits the whole trip to {{speed}}.',
  ferry: 'Includes a ferry: {{names}}. Book it for your vehicle’s size and load.',
  unnamedFerry: 'unnamed crossing',
  structures: {
    title: 'Structures on this route ({{count}})',
    none: 'This route passes no known bridge, tunnel or crossing.',
    showWarnings: 'Show warnings only',
    position: '{{kind}} at {{distance}}',
    overhead: '{{kind}} overhead at {{distance}}',
  },
  offNetwork: {
    title: 'Off the network',
    description:
      '{{total}} in all, dashed on the map. The first and last {{allowance}} count as local access, and up to {{percent}}% of the rest may be off the network.',
    position: 'From {{distance}}',
    atStart: 'From the start',
  },
  roadData: {
    dated: 'Road data from {{date}}.',
    imported: 'Road data loaded on {{date}}.',
    caution: 'Road signs and your permit always come first.',
  },
} as const;
