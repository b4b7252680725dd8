import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { spacing } from '../../theme/tokens';

/** What a FormScreen shares with its fields: `{ fieldViews, showsMoreDetails, showMoreDetails }`. */
export const FormLayoutContext = createContext(null);

/** Returns the `ref` for the view of the field `name`, by which the form scrolls to it. */
export const useFieldRef = name => {
  const layout = useContext(FormLayoutContext);
  return view => {
    layout?.fieldViews.set(name, view);
  };
};

const measureTop = (view, container) =>
  new Promise(resolve => view.measureLayout(container, (_left, top) => resolve(top)));

/**
 * Returns `scrollToFields(names)`, which scrolls to the topmost of those fields and first opens
 * "More details" if one of them is not mounted. It starts at `initialName`, if given.
 */
export const useFieldScroll = initialName => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [fieldViews] = useState(() => new Map());
  const [targetNames, setTargetNames] = useState(initialName ? [initialName] : null);
  const [showsMoreDetails, setShowsMoreDetails] = useState(false);

  useEffect(() => {
    if (targetNames === null) {
      return undefined;
    }
    const views = targetNames.map(name => fieldViews.get(name)).filter(Boolean);
    if (views.length < targetNames.length && !showsMoreDetails) {
      setShowsMoreDetails(true);
      return undefined;
    }
    // After one frame, the native scroll view has the size of its new content.
    const frameId = requestAnimationFrame(async () => {
      setTargetNames(null);
      const tops = await Promise.all(views.map(view => measureTop(view, contentRef.current)));
      if (tops.length > 0) {
        scrollRef.current?.scrollTo({ y: Math.min(...tops) - spacing.md });
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [fieldViews, targetNames, showsMoreDetails]);

  const layout = useMemo(
    () => ({ fieldViews, showsMoreDetails, showMoreDetails: () => setShowsMoreDetails(true) }),
    [fieldViews, showsMoreDetails],
  );

  return { scrollRef, contentRef, layout, scrollToFields: setTargetNames };
};
