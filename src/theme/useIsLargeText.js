import { useWindowDimensions } from 'react-native';

/** Above this font scale, two labels no longer fit side by side on a small phone. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export const useIsLargeText = () => useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
