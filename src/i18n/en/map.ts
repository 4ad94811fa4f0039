export const map = {
  layers: 'Map layers',
  overlays: {
    networks: 'Approved networks',
    height: 'Height limits',
    dangerousGoods: 'Dangerous-goods bans',
  },
  overlayStatus: {
    truncated: 'Zoom in to see every overlay',
    failed: 'Overlays could not be loaded',
  },
  appearance: { label: 'Map style', auto: 'Automatic', day: 'Day', night: 'Night' },
  legend: {
    title: 'Legend',
    network: 'Approved network',
    networkBan: 'Banned on a network',
    dangerousGoods: 'No dangerous goods',
    offNetwork: 'Route off the network',
    height: 'Height limit',
    open: 'Structure',
    warned: 'Structure with a warning',
    closed: 'Closed to this vehicle',
  },
} as const;
