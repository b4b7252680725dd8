/** Returns the line `formatItem(item)` for the first `items`, and a line that counts the rest. */
export const formatFirstLines = (t, items, maxLineCount, formatItem) => {
  const shownCount = items.length > maxLineCount ? maxLineCount - 1 : items.length;
  const lines = items.slice(0, shownCount).map(formatItem);
  if (shownCount < items.length) {
    lines.push(t('reschedule.moreCount', { count: items.length - shownCount }));
  }
  return lines.join('\n');
};
