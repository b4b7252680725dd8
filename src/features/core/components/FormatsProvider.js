import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { FormatsContext } from '../../../i18n/locale';
import { selectFormats } from '../regionalFormatsSlice';

/** Gives useLocale the language, the open competition's currency and the phone's regional formats. */
const FormatsProvider = ({ children }) => {
  // The app's only useTranslation: each mount of that hook copies the i18n instance.
  const { language } = useTranslation().i18n;
  const formats = useSelector(selectFormats);
  const value = useMemo(() => ({ ...formats, language }), [formats, language]);
  return <FormatsContext value={value}>{children}</FormatsContext>;
};

export default FormatsProvider;
