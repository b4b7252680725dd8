/** The app learns which player to drag from a touch event, which a mouse does not send. */
export const treatMouseAsTouch = element =>
  element.addEventListener('pointerdown', ({ pointerType, target }) => {
    if (pointerType !== 'mouse') {
      return;
    }
    const touchStart = new Event('touchstart', { bubbles: true });
    // React listens on `element`. react-native-web's press handling listens above it, and has the mouse event.
    element.addEventListener('touchstart', event => event.stopPropagation(), { once: true });
    target.dispatchEvent(touchStart);
  });
