import { parseSpeed } from '@spanwise/core';
import { parseClauses } from './conditionalValue.ts';
import { findQualifiedTags, splitValues, type TagContext, type Tags } from './tags.ts';

const MAX_PLAUSIBLE_KMH = 200;
const APPLICABLE_QUALIFIERS = [
  ...['hgv', 'hgv_articulated', 'truck', 'goods', 'trailer', 'towing'],
  ...['forward', 'backward', 'lanes', 'conditional'],
];
const NO_FIGURE_WORDS = ['', 'none', 'signals', 'variable', 'default', 'unposted', 'unknown'];
const KMH_BY_WORD = new Map([
  ['nz:urban', 50],
  ['nz:rural', 100],
  ['au:urban', 50],
  ['au:rural', 100],
  ['walk', 10],
]);

/** The lowest limit that can apply to a truck, timed limits included. Null is unknown. */
export function parseSpeedLimitKmh(
  tags: Tags,
  direction: number,
  context: TagContext,
): number | null {
  const limitsKmh: number[] = [];
  for (const tag of findQualifiedTags(tags, 'maxspeed', direction)) {
    if (!tag.qualifiers.every(qualifier => APPLICABLE_QUALIFIERS.includes(qualifier))) {
      continue;
    }
    const words = parseClauses(tag, context).flatMap(({ value }) =>
      splitValues(value.toLowerCase()),
    );
    for (const word of words) {
      const limitKmh = KMH_BY_WORD.get(word) ?? parseSpeed(word, 'km/h')?.value;
      if (limitKmh && limitKmh <= MAX_PLAUSIBLE_KMH) {
        limitsKmh.push(limitKmh);
      } else if (!NO_FIGURE_WORDS.includes(word)) {
        context.reportUnreadable(tag.key);
      }
    }
  }
  return limitsKmh.length > 0 ? Math.min(...limitsKmh) : null;
}
