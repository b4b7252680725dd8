import { uniqBy } from 'es-toolkit/array';
import { buildMailtoUrl } from '../../utils/contactUrls';

/** A cautious choice: neither platform documents a limit, and a mail app may truncate silently. */
const MAX_MAILTO_URL_LENGTH = 8000;

/** Keeps the first of the addresses that differ only in letter case. */
const listUniqueAddresses = recipients => {
  const addresses = recipients.map(({ email }) => email).filter(Boolean);
  return uniqBy(addresses, address => address.toLowerCase());
};

/** Returns the `url` that mails `recipients` as BCC. With `isBodyOmitted`, `text` did not fit in it. */
export const prepareMail = ({ subject, text, recipients }) => {
  const bcc = listUniqueAddresses(recipients);
  const completeUrl = buildMailtoUrl({ bcc, subject, body: text });
  const isBodyOmitted = completeUrl.length > MAX_MAILTO_URL_LENGTH;
  return {
    url: isBodyOmitted ? buildMailtoUrl({ bcc, subject }) : completeUrl,
    isBodyOmitted,
    hasAddresses: bcc.length > 0,
    recipientsWithoutAddress: recipients.filter(({ email }) => email === null),
  };
};
