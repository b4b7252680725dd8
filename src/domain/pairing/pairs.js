/** Returns every unordered pair of `items`. */
export const listPairs = items =>
  items.flatMap((first, index) => items.slice(index + 1).map(second => [first, second]));

/** Keeps the pairs of two different players who are both in `playerIds`, a Set or a Map. */
export const filterPairs = (pairs, playerIds) =>
  pairs.filter(pair => pair[0] !== pair[1] && playerIds.has(pair[0]) && playerIds.has(pair[1]));

/** Splits `playerIds` into the connected components of the graph whose edges are `pairs`. */
export const findComponents = (playerIds, pairs) => {
  const componentById = new Map(playerIds.map(id => [id, [id]]));
  for (const [firstId, secondId] of pairs) {
    const component = componentById.get(firstId);
    const otherComponent = componentById.get(secondId);
    if (component !== otherComponent) {
      component.push(...otherComponent);
      otherComponent.forEach(id => componentById.set(id, component));
    }
  }
  return [...new Set(componentById.values())];
};
