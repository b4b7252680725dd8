import { Platform } from 'react-native';
import Share from 'react-native-share';

// Cancelling is not an error, and the result is dropped: Android reports completed shares as
// cancelled.
const openShareSheet = async options => {
  await Share.open({ ...options, failOnCancel: false });
};

export const shareSheet = {
  shareText: ({ subject, text }) => openShareSheet({ subject, message: text }),

  shareFile: ({ baseName, extension, mimeType, base64 }) =>
    openShareSheet({
      url: `data:${mimeType};base64,${base64}`,
      type: mimeType,
      // Android appends the extension itself.
      filename: Platform.OS === 'android' ? baseName : `${baseName}.${extension}`,
      useInternalStorage: true,
    }),
};
