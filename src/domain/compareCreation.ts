interface CreatedRecord {
  id: string;
  createdAt: string;
}

/** Orders records oldest first. The id breaks ties, so that every device shows the same order. */
export function compareCreation(first: CreatedRecord, second: CreatedRecord): number {
  if (first.createdAt !== second.createdAt) {
    return first.createdAt < second.createdAt ? -1 : 1;
  }
  return first.id < second.id ? -1 : 1;
}
