import fc from 'fast-check';
import { anyText, noParameters } from './parameters';

const templateKey = {
  messageType: fc.constantFrom('thanks', 'invitation'),
  language: fc.constantFrom('en', 'ja'),
};

export const messageWrites = {
  saveMessageTemplate: {
    getCase: () => ({ values: { messageType: 'thanks', language: 'en', opening: 'Hi' } }),
    arbitrary: fc.record({ values: fc.record({ ...templateKey, opening: anyText }) }),
  },
  deleteMessageTemplate: {
    getCase: () => ({ messageType: 'thanks', language: 'en' }),
    arbitrary: fc.record(templateKey),
  },
  saveSentSnapshot: {
    getCase: () => ({}),
    arbitrary: noParameters,
  },
  saveFirstSentSnapshot: {
    getCase: () => ({}),
    arbitrary: noParameters,
  },
};
