import { createContext, useContext, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { INITIAL_ROW_COUNT } from '../list/List';
import { FormLayoutContext } from './useFieldScroll';

/** How far a form has been scrolled at most, in window heights, rounded up. */
export const ScrolledPageCountContext = createContext(0);

/**
 * The many rows that end a form. It mounts `children`, an array, as the form scrolls towards them,
 * or all at once when the form goes to a field that is not mounted. Unlike a virtualised list it
 * never unmounts a row, so an input keeps its focus and the form can scroll to its error.
 * `autoFocusIndex` is the index of a row that takes the focus when the form opens.
 */
const FormRows = ({ autoFocusIndex = 0, style, children }) => {
  const { showsMoreDetails } = useContext(FormLayoutContext);
  const requiredHeight = (useContext(ScrolledPageCountContext) + 1) * useWindowDimensions().height;
  const [rowHeight, setRowHeight] = useState(Infinity);
  const rowCount = Math.max(
    autoFocusIndex + INITIAL_ROW_COUNT,
    Math.ceil(requiredHeight / rowHeight),
  );
  const rows = showsMoreDetails ? children : children.slice(0, rowCount);

  const handleLayout = ({ nativeEvent }) => {
    if (rows.length < children.length) {
      setRowHeight(Math.min(rowHeight, nativeEvent.layout.height / rows.length));
    }
  };

  return (
    <View style={style} onLayout={handleLayout}>
      {rows}
    </View>
  );
};

export default FormRows;
