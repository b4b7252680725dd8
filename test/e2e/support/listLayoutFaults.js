/**
 * Runs in the page. Describes each text of the top screen or overlay that is clipped, overflows a
 * container, overlaps another text, or is in a scroll area too short to read.
 */
export const listLayoutFaults = () => {
  const TOLERANCE_PX = 1.5;
  const MIN_SCROLL_AREA_HEIGHT = window.innerHeight / 4;
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX' },
    { start: 'top', end: 'bottom', overflow: 'overflowY' },
  ];

  const getBox = element => element.getBoundingClientRect();
  const canScroll = (element, axis) => getComputedStyle(element)[axis.overflow] === 'auto';
  const listAncestors = ({ parentElement }) =>
    parentElement === null ? [] : [parentElement, ...listAncestors(parentElement)];
  const findScrollArea = text =>
    listAncestors(text).find(ancestor => AXES.some(axis => canScroll(ancestor, axis)));

  // Glyphs may exceed their line's height slightly, so only half a hidden line counts.
  const isClipped = text =>
    text.scrollWidth > text.clientWidth + TOLERANCE_PX ||
    text.scrollHeight > text.clientHeight + parseFloat(getComputedStyle(text).fontSize) / 2;

  const isOverflowing = (text, axis) => {
    for (const ancestor of listAncestors(text)) {
      if (canScroll(ancestor, axis)) {
        return false;
      }
      const excess = Math.max(
        getBox(ancestor)[axis.start] - getBox(text)[axis.start],
        getBox(text)[axis.end] - getBox(ancestor)[axis.end],
      );
      if (excess > TOLERANCE_PX && getComputedStyle(ancestor).display !== 'contents') {
        return true;
      }
    }
    return false;
  };

  const areOverlapping = (first, second) =>
    AXES.every(
      ({ start, end }) =>
        Math.min(getBox(first)[end], getBox(second)[end]) -
          Math.max(getBox(first)[start], getBox(second)[start]) >
        TOLERANCE_PX,
    ) && findScrollArea(first) === findScrollArea(second);

  const isTooShort = scrollArea =>
    scrollArea.scrollHeight > scrollArea.clientHeight + TOLERANCE_PX &&
    scrollArea.clientHeight < MIN_SCROLL_AREA_HEIGHT;

  const texts = [...document.querySelectorAll('#phone [dir="auto"]:not(input, textarea)')].filter(
    text => text.checkVisibility() && text.closest('[aria-hidden="true"]') === null,
  );
  // A toast is meant to cover the screen.
  const screenTexts = texts.filter(text => text.closest('[data-testid="toasts"]') === null);
  const scrollAreas = [...new Set(texts.map(findScrollArea))].filter(Boolean);
  const describeFaults = (fault, elements) =>
    elements.map(element => `${fault}: ${element.textContent.slice(0, 40)}`);

  return [
    ...(texts.length === 0 ? ['no text found'] : []),
    ...describeFaults('clipped', texts.filter(isClipped)),
    ...describeFaults(
      'overflowing',
      texts.filter(text => AXES.some(axis => isOverflowing(text, axis))),
    ),
    ...describeFaults(
      'overlapping',
      screenTexts.filter(text =>
        screenTexts.some(other => other !== text && areOverlapping(text, other)),
      ),
    ),
    ...describeFaults('scroll area too short', scrollAreas.filter(isTooShort)),
  ];
};
