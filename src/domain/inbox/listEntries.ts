/** An entry of a flat list with section headers. */
export type ListEntry<Section> = { id: string } & (
  { kind: 'header'; section: Section } | { kind: 'row' }
);

/** Returns a row for each of `records`, with a header wherever `getSection` changes. */
export function buildListEntries<Row extends { id: string }, Section extends string>(
  records: readonly Row[],
  getSection: (record: Row) => Section,
): ListEntry<Section>[] {
  const entries: ListEntry<Section>[] = [];
  let previousSection: Section | undefined;
  for (const record of records) {
    const section = getSection(record);
    if (section !== previousSection) entries.push({ kind: 'header', id: section, section });
    entries.push({ kind: 'row', id: record.id });
    previousSection = section;
  }
  return entries;
}

export function getEntryId({ id }: ListEntry<string>): string {
  return id;
}

export function getEntryKind({ kind }: ListEntry<string>): string {
  return kind;
}
