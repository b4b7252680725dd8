import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useOverlay } from './overlayContext';

/** While the screen is focused, keeps toasts `distance` dp from its "bottom" or "right" `edge`. */
export const useToastMargin = (edge, distance) => {
  const { setToastMargin } = useOverlay();

  useFocusEffect(
    useCallback(() => {
      setToastMargin(edge, distance);
      return () => setToastMargin(edge, 0);
    }, [edge, distance, setToastMargin]),
  );
};

/** Returns the `onLayout` handler of a bar at the bottom of a screen, on which toasts then dock. */
export const useToastDock = () => {
  const [height, setHeight] = useState(0);
  useToastMargin('bottom', height);
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
};
