import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useLocale } from '../../i18n/locale';
import { composeMessage } from './compose/composeMessage';
import { selectMessageSource } from './messageSelectors';

/** Returns the result of composeMessage for the open competition, in the current language. */
export const useMessage = (messageType, recipientPersonId) => {
  const locale = useLocale();
  const source = useSelector(selectMessageSource);
  return useMemo(
    () => composeMessage(locale, source, messageType, recipientPersonId),
    [locale, source, messageType, recipientPersonId],
  );
};
