import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that the code reads and writes as an ISO string. */
export const instant = customType<{ data: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value as string).toISOString(),
});

/** Text that sorts by byte value, as JavaScript compares fractional indexes. */
export const bytewiseText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
