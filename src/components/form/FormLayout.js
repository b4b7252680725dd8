import { useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme/tokens';
import Footer from '../layout/Footer';

/** Scrolls `children` so that the focused input stays above both the keyboard and `footer`. */
const FormLayout = ({ scrollRef, footer, contentContainerStyle, children }) => {
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentContainerStyle}
      >
        {children}
      </KeyboardAwareScrollView>
      <Footer onHeightChange={setFooterHeight}>{footer}</Footer>
    </>
  );
};

export default FormLayout;
