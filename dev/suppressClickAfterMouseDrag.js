const MAX_CLICK_DISTANCE = 8;

/** A browser fires a click at the end of a mouse drag. A phone fires no press after a gesture. */
export const suppressClickAfterMouseDrag = element => {
  let mouseDown = null;

  const handlePointerDown = event => {
    mouseDown = event.pointerType === 'mouse' ? event : null;
  };
  const handleClick = event => {
    if (
      mouseDown &&
      Math.hypot(event.x - mouseDown.x, event.y - mouseDown.y) > MAX_CLICK_DISTANCE
    ) {
      event.stopPropagation();
    }
    mouseDown = null;
  };

  element.addEventListener('pointerdown', handlePointerDown, { capture: true });
  element.addEventListener('click', handleClick, { capture: true });
};
