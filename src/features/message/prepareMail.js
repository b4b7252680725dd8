import { uniqBy } from 'es-toolkit/array';
import { buildMailtoUrl } from '../../utils/contactUrls';

/** A cautious choice: neither platform documents a limit, and a mail app may truncate silently. */
const MAX_MAILTO_URL_LENGTH = 8000;

const isTooLong = fields => buildMailtoUrl(fields).length > MAX_MAILTO_URL_LENGTH;

/** Keeps the first of the addresses that differ only in letter case. */
const listUniqueAddresses = recipients => {
  const addresses = recipients.map(({ email }) => email).filter(Boolean);
  return uniqBy(addresses, address => address.toLowerCase());
};

/**
 * Returns the `url` that mails `recipients` as BCC, or the one `recipientPersonId` as To. When not
 * everything fits in it, `omittedPart` is "body", "addresses" or "both", and `clipboardText` is what
 * to paste into the mail first.
 */
export const prepareMail = ({ subject, text: body, recipients, recipientPersonId }) => {
  const addresses = listUniqueAddresses(recipients);
  const addressFields = recipientPersonId ? { to: addresses[0] } : { bcc: addresses };
  const addressList = addresses.join(', ');
  const { fields, ...fallback } = [
    { fields: { ...addressFields, subject, body } },
    { fields: { ...addressFields, subject }, omittedPart: 'body', clipboardText: body },
    { fields: { subject, body }, omittedPart: 'addresses', clipboardText: addressList },
    { fields: { subject }, omittedPart: 'both', clipboardText: addressList },
  ].find(candidate => !isTooLong(candidate.fields));
  return { ...fallback, url: buildMailtoUrl(fields) };
};
