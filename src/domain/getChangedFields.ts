/** Returns the `fields` that differ from `initialFields`, so that an edit keeps concurrent ones. */
export function getChangedFields<Fields extends object>(
  initialFields: Fields,
  fields: Fields,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([key, value]) => initialFields[key as keyof Fields] !== value),
  ) as Partial<Fields>;
}
