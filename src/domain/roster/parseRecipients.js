const FIELD_LABEL = /^(to|b?cc|宛先|收件人|抄送|密送)\s?[:：]/i;
const BRACKETED_ADDRESS = /[<＜]([^<>＜＞@＠]{1,200}[@＠][^<>＜＞]{1,200})[>＞]/;
const LEADING_SEPARATORS = /^[\s,;，；、]+/;
const LEADING_BARE_ADDRESS = /^([^\s",;，；、@]+@[^\s,;，；、]+)\s*[,;，；、][\s,;，；、]*/;

export const hasRecipients = text => BRACKETED_ADDRESS.test(text);

// Outlook puts single quotes inside the double quotes.
const unquoteName = text =>
  text
    .trim()
    .replace(/^["“](.*)["”]$/, '$1')
    .replace(/^'(.*)'$/, '$1')
    .replaceAll('\\"', '"')
    .trim();

/**
 * Reads `Name <address>, "Last, First" <address>; address` into `{ name, email }` texts.
 *
 * @returns `{ recipients, rest }`, where `rest` is the text after the last bracketed address.
 */
export const parseRecipients = text => {
  // The split alternates between the text before an address and that address.
  const segments = text.replace(FIELD_LABEL, '').split(BRACKETED_ADDRESS);
  const recipients = [];
  for (let index = 0; index + 1 < segments.length; index += 2) {
    let label = segments[index].replace(LEADING_SEPARATORS, '');
    for (let match; (match = LEADING_BARE_ADDRESS.exec(label));) {
      recipients.push({ email: match[1] });
      label = label.slice(match[0].length);
    }
    const name = unquoteName(label);
    const email = segments[index + 1].trim();
    recipients.push(name === email ? { email } : { name, email });
  }
  return { recipients, rest: segments.at(-1) };
};
