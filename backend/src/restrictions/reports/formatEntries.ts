import type { LatLon } from '@spanwise/core';

const MAX_LISTED_ENTRIES = 20;

export interface ReportEntry extends LatLon {
  name: string;
}

/** The lines of one section of an import report. An empty section has none. */
export function formatEntries(heading: string, entries: readonly ReportEntry[]): string[] {
  if (entries.length === 0) {
    return [];
  }
  const lines = entries
    .slice(0, MAX_LISTED_ENTRIES)
    .map(
      ({ name, lat, lon }) => `  ${JSON.stringify(name)} at ${lat.toFixed(5)}, ${lon.toFixed(5)}`,
    );
  if (entries.length > MAX_LISTED_ENTRIES) {
    lines.push(`  and ${entries.length - MAX_LISTED_ENTRIES} more`);
  }
  return [`${heading} (${entries.length}):`, ...lines];
}
