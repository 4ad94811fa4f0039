/** Only the phrases that differ from `en`. */
export const speech = {
  unit: {
    m_one: '{{count, number}} meter',
    m_other: '{{count, number}} meters',
    km_one: '{{count, number}} kilometer',
    km_other: '{{count, number}} kilometers',
    kmh_one: '{{count, number}} kilometer per hour',
    kmh_other: '{{count, number}} kilometers per hour',
    mph_one: '{{count, number}} mile per hour',
    mph_other: '{{count, number}} miles per hour',
  },
  toward: '{{action}} toward {{place}}',
  hazard: {
    centre: 'Keep to the center.',
    pilot: 'Pilot car required.',
    ford: 'Low-water crossing.',
  },
} as const;
