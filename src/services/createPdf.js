import { generatePDF } from 'react-native-html-to-pdf';

const A4_POINTS = { width: 595, height: 842 };
/** iOS takes the page margin from `padding`; Android takes it from the document's @page rule. */
const IOS_MARGIN_POINTS = 34;
/** Equal to the library's timeout on Android. On iOS a failed page load never settles. */
const TIMEOUT_MS = 30000;

const rejectAfterTimeout = conversion =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF did not settle within ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    conversion.then(resolve, reject).finally(() => clearTimeout(timer));
  });

/** Resolves to an A4 PDF of `html`, in base64. The library allows one conversion at a time. */
export const createPdf = async html => {
  const { base64 } = await rejectAfterTimeout(
    generatePDF({
      html,
      fileName: 'sheet',
      ...A4_POINTS,
      padding: IOS_MARGIN_POINTS,
      bgColor: '#FFFFFF',
      base64: true,
    }),
  );
  if (!base64) {
    throw new Error('generatePDF resolved with empty base64 content');
  }
  return base64;
};
