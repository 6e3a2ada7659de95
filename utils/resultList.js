/**
 * Returns the rows of the History list: `{ key, month, classCount }` before each month's `{ key, result }` rows.
 * Counts come from `monthTotals`, since the loaded pages can end within a month.
 */
export function createResultRows(results, monthTotals) {
  const classCounts = new Map(monthTotals.map(({ month, classCount }) => [month, classCount]));
  return results.flatMap((result, index) => {
    const month = result.localDate.slice(0, 7);
    const resultRow = { key: result.id, result };
    if (results[index - 1]?.localDate.startsWith(month)) return [resultRow];
    return [{ key: `month:${result.id}`, month, classCount: classCounts.get(month) }, resultRow];
  });
}
