import { useSelector } from 'react-redux';
import { FormatsContext } from '../../../i18n/locale';
import { selectFormats } from '../regionalFormatsSlice';

/** Gives useLocale the currency of the open competition and the phone's regional formats. */
const FormatsProvider = ({ children }) => (
  <FormatsContext value={useSelector(selectFormats)}>{children}</FormatsContext>
);

export default FormatsProvider;
