import fc from 'fast-check';
import { anyText, noParameters, selectRecord } from './parameters';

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
  saveUnconfirmedSnapshot: {
    getCase: () => ({ messageType: 'change_notice', channel: 'mail' }),
    arbitrary: fc.record({
      messageType: fc.constantFrom('final_details', 'change_notice'),
      channel: fc.constantFrom('copy', 'share', 'mail'),
    }),
  },
  confirmSnapshot: {
    getCase: ({ sentSnapshots }) => ({ id: sentSnapshots[0].id }),
    arbitrary: selectRecord('sentSnapshots'),
  },
  deleteUnconfirmedSnapshot: {
    getCase: ({ sentSnapshots }) => ({ id: sentSnapshots[0].id }),
    arbitrary: selectRecord('sentSnapshots'),
  },
  setHiddenSections: {
    getCase: () => ({ messageType: 'final_details', sections: ['groups', 'cars'] }),
    arbitrary: fc.record({
      messageType: fc.constantFrom('final_details', 'invitation'),
      sections: fc.subarray(['details', 'groups', 'fee']),
    }),
  },
};
