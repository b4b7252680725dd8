/** Counts taps and filled text fields from now on. Returns a function that reads the counts. */
export const startActionCounter = async page => {
  const counter = await page.evaluateHandle(() => {
    const counts = { tapCount: 0, fillCount: 0 };
    window.addEventListener('touchstart', () => (counts.tapCount += 1), { capture: true });
    window.addEventListener('input', () => (counts.fillCount += 1), { capture: true });
    return counts;
  });
  return () =>
    counter.evaluate(({ tapCount, fillCount }) => ({
      tapCount,
      actionCount: tapCount + fillCount,
    }));
};
