import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme/tokens';
import Footer from '../layout/Footer';
import { ScrolledPageCountContext } from './FormRows';

/** Scrolls `children` so that the focused input stays above both the keyboard and `footer`. */
const FormLayout = ({ scrollRef, footer, contentContainerStyle, children }) => {
  const [footerHeight, setFooterHeight] = useState(0);
  const [scrolledPageCount, setScrolledPageCount] = useState(0);
  const { height: windowHeight } = useWindowDimensions();

  const handleScroll = ({ nativeEvent }) => {
    const pageCount = Math.ceil(nativeEvent.contentOffset.y / windowHeight);
    setScrolledPageCount(previousCount => Math.max(previousCount, pageCount));
  };

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentContainerStyle}
        onScroll={handleScroll}
      >
        <ScrolledPageCountContext value={scrolledPageCount}>{children}</ScrolledPageCountContext>
      </KeyboardAwareScrollView>
      <Footer onHeightChange={setFooterHeight}>{footer}</Footer>
    </>
  );
};

export default FormLayout;
