export const settings = {
  title: 'Settings',
  account: { title: 'Account', role: '{{role}} · {{email}}' },
  display: 'Display',
  units: {
    label: 'Units',
    metric: { label: 'Metric', hint: 'Metres, tonnes, kilometres and km/h.' },
    imperial: { label: 'Imperial', hint: 'Feet and inches, pounds, miles and mph.' },
  },
  mapAppearance: {
    label: 'Map',
    auto: 'Automatic',
    day: 'Day',
    night: 'Night',
    autoHint: 'Light by day and dark at night.',
  },
  voice: {
    title: 'Voice language',
    languages: {
      'en-NZ': 'English (New Zealand)',
      'en-AU': 'English (Australia)',
      'en-US': 'English (United States)',
      es: 'Español',
    },
    playSample: 'Play a sample',
    sampleFailed: 'The phone could not speak. Check its text-to-speech settings.',
  },
  fleet: {
    title: 'Fleet',
    edit: 'Edit fleet',
    name: 'Fleet name',
    regions: 'Regions',
    regionList: 'Regions: {{regions}}',
    regionsHint: 'Nobody can plan in a region that is off. Its permits and structures are kept.',
    usUnavailable:
      'US corridors are not enabled on this server, so no US permit can be entered yet.',
    saved: 'Fleet saved',
  },
  storage: {
    title: 'Offline storage',
    downloads: 'Downloads',
    downloadCount_zero: 'No routes on this phone',
    downloadCount_one: '{{count}} route · {{size}}',
    downloadCount_other: '{{count}} routes · {{size}}',
    edits: 'Waiting edits',
    editCount_zero: 'Everything has been sent',
    editCount_one: '{{count}} edit has not been sent',
    editCount_other: '{{count}} edits have not been sent',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Downloaded routes and the fleet’s data are removed from this phone.',
    waitingEdits_one: '{{count}} edit has not been sent and will be lost.',
    waitingEdits_other: '{{count}} edits have not been sent and will be lost.',
    reviewEdits: 'Review waiting edits',
  },
  deleteAccount: {
    label: 'Delete my account',
    confirm: 'Delete account',
    member: {
      title: 'Delete your account?',
      message:
        'Your e-mail address and name are deleted, and you leave {{fleet}}. This cannot be undone.',
    },
    onlyMember: {
      title: 'Delete your account and the fleet?',
      message:
        'You are the only user of {{fleet}}, so its vehicles, permits, structures and corridors are deleted too. This cannot be undone.',
    },
    lastManager: {
      title: 'Choose another manager first',
      message:
        '{{fleet}} needs a manager. Make someone else a manager, or remove the other users, then delete your account.',
    },
    openUsers: 'Open Users',
  },
  about: {
    title: 'About',
    open: 'About Spanwise',
    hint: 'Your data, map credits and licences',
    version: 'Version {{version}}',
    safety:
      'Road signs and your permit always come before the app. Map data can be missing or out of date.',
    linkFailed: 'The link could not be opened.',
    data: {
      title: 'What data is kept',
      server: {
        title: 'On the Spanwise server',
        subtitle:
          'Your e-mail address, name and role, and your fleet’s vehicles, permits, structures and corridors.',
      },
      device: {
        title: 'On this phone',
        subtitle:
          'Your settings, recent places, downloaded routes, the current trip and a copy of the fleet’s data. Signing out removes them.',
      },
      location: {
        title: 'Your position',
        subtitle:
          'Used on this phone, and sent only to search and to plan or check a route. The server does not store or log it.',
      },
      analytics: {
        title: 'No analytics',
        subtitle:
          'Crash reports are anonymous. Mapbox receives requests for map tiles, with its telemetry turned off.',
      },
    },
    map: {
      title: 'Map credits',
      openStreetMap: {
        title: '© OpenStreetMap contributors',
        subtitle: 'Roads, limits and places, under the Open Database Licence.',
      },
      mapbox: { title: '© Mapbox', subtitle: 'The base map.' },
      networks: 'Published networks',
      networkSource: '{{network}} · loaded {{date}}',
    },
    licenses: 'Open-source licences',
    searchLicenses: 'Search libraries',
  },
} as const;
