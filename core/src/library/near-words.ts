const SHORTEST_MISTYPED_WORD = 3;

/** Whether one slip separates two different words: a letter added, dropped, changed or swapped. */
export function isOneSlipApart(a: string, b: string): boolean {
  const longest = Math.max(a.length, b.length);
  if (longest < SHORTEST_MISTYPED_WORD || Math.abs(a.length - b.length) > 1) return false;
  let start = 0;
  while (start < longest && a[start] === b[start]) start++;
  let endA = a.length;
  let endB = b.length;
  while (endA > start && endB > start && a[endA - 1] === b[endB - 1]) {
    endA--;
    endB--;
  }
  if (endA - start <= 1 && endB - start <= 1) return true;
  return (
    endA === endB && endA - start === 2 && a[start] === b[start + 1] && a[start + 1] === b[start]
  );
}
