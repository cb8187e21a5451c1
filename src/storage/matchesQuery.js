/** Whether a record is within a query's `where` and `range`, as the repository's `list` takes them. */
export function matchesQuery(record, { where = {}, range }) {
  const isEqual = Object.entries(where).every(([field, wanted]) =>
    Array.isArray(wanted) ? wanted.includes(record[field]) : wanted === record[field],
  );
  if (!isEqual || !range) return isEqual;
  const value = record[range.field];
  return (
    (range.from == null || (value !== null && value >= range.from)) &&
    (range.to == null || (value !== null && value <= range.to))
  );
}
