const listFormat = new Intl.ListFormat('en-GB');

/** Lists the first `maxCount` of `names` and counts the rest, as in "Bedroom, Study and 2 more". */
export function formatNames(names: readonly string[], maxCount: number): string {
  const otherCount = names.length - maxCount;
  return listFormat.format(
    otherCount > 0 ? [...names.slice(0, maxCount), `${otherCount} more`] : names,
  );
}
