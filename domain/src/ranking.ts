/** Sorts by `xp`, highest first. Ties share a rank and keep their order, as in 1, 2, 2, 4. */
export function rankByXp<Entry extends { xp: number }>(
  entries: Entry[],
): (Entry & { rank: number })[] {
  const sorted = [...entries].sort((first, second) => second.xp - first.xp);
  let rank = 0;
  return sorted.map((entry, index) => {
    if (entry.xp !== sorted[index - 1]?.xp) rank = index + 1;
    return { ...entry, rank };
  });
}
