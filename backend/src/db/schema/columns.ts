import { bigint, customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written in ISO 8601, as the API sends it. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

export function createRevisionColumn() {
  return bigint({ mode: 'number' }).notNull();
}
