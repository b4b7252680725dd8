import { useSelector } from 'react-redux';
import { CurrencyContext } from '../../../i18n/locale';
import { selectCurrency } from '../selectors';

/** Makes useLocale format and read amounts in the currency of the open competition. */
const CurrencyProvider = ({ children }) => (
  <CurrencyContext value={useSelector(selectCurrency)}>{children}</CurrencyContext>
);

export default CurrencyProvider;
