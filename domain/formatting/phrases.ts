const MAX_LISTED_ITEM_COUNT = 8;

export function pluralize(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return count === 1 ? singular : plural;
}

/** Returns "1 value" or "3 values". */
export function formatQuantity(
  count: number,
  singular: string,
  plural?: string,
): string {
  return `${count} ${pluralize(count, singular, plural)}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "a", "a and b" or "a, b and c". */
export function joinWithAnd(items: string[]): string {
  if (items.length <= 1) return items.join("");
  return `${items.slice(0, -1).join(", ")} and ${items[items.length - 1]}`;
}

function groupConsecutiveNumbers(numbers: number[]): number[][] {
  const groups: number[][] = [];
  numbers.forEach((number, index) => {
    if (index > 0 && number === numbers[index - 1] + 1)
      groups[groups.length - 1].push(number);
    else groups.push([number]);
  });
  return groups;
}

/** Lists ascending `numbers` after `noun`: "points 3, 8–10 and 14". A long list ends in "and 12 more". */
export function formatNumberedItems(
  noun: string,
  numbers: number[],
  maxGroupCount = MAX_LISTED_ITEM_COUNT,
): string {
  const groups = groupConsecutiveNumbers(numbers).slice(0, maxGroupCount);
  const items = groups.flatMap((group) =>
    group.length > 2
      ? `${group[0]}–${group[group.length - 1]}`
      : group.map(String),
  );
  const omittedCount = numbers.length - groups.flat().length;
  if (omittedCount > 0) items.push(`${omittedCount} more`);
  return `${pluralize(numbers.length, noun)} ${joinWithAnd(items)}`;
}
