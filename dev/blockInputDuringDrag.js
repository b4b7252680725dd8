const isPlayerLifted = () => document.querySelector('[data-testid="dragOverlay"]') !== null;

const blockScroll = event => {
  if (event.cancelable && isPlayerLifted()) {
    event.preventDefault();
  }
};

const blockClick = event => {
  if (isPlayerLifted()) {
    event.stopPropagation();
  }
};

/** On a phone an active gesture cancels scrolling and presses. A browser continues both. */
export const blockInputDuringDrag = element => {
  element.addEventListener('click', blockClick, { capture: true });
  element.addEventListener('touchmove', blockScroll, { passive: false });
  // Touch events stay with their first target, and no longer bubble once a list has unmounted it.
  element.addEventListener('touchstart', ({ target }) =>
    target.addEventListener('touchmove', blockScroll, { passive: false }),
  );
};
