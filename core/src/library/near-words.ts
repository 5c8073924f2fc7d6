const SHORTEST_MISTYPED_WORD = 3;

/** Whether one slip separates two different words: a letter added, dropped, changed or swapped. */
export function isOneSlipApart(a: string, b: string): boolean {
  const extra = a.length - b.length;
  const longest = extra > 0 ? a.length : b.length;
  if (extra > 1 || extra < -1 || longest < SHORTEST_MISTYPED_WORD) return false;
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
