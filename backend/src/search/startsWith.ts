import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';

/**
 * A byte-wise range up to the last code point. A generic plan can use a `text_pattern_ops` index for
 * this, but not for LIKE.
 */
export function startsWith(column: Column, prefix: Placeholder): SQL {
  return sql`${column} ~>=~ ${prefix} and ${column} ~<~ (${prefix} || ${'\u{10ffff}'})`;
}
