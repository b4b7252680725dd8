import { Platform } from 'react-native';
import Share from 'react-native-share';

const ANDROID_10_API_LEVEL = 29;

// Cancelling is not an error, and the result is dropped: Android reports completed shares as
// cancelled.
const openShareDialog = async options => {
  await Share.open({ ...options, failOnCancel: false });
};

// On Android, more apps accept `url` than `urls`, but with it the library appends the extension that
// the system knows for the MIME type. Before Android 10, that is ".null" for JSON.
const canSystemAppendExtension = mimeType =>
  Platform.OS === 'android' &&
  (mimeType !== 'application/json' || Platform.Version >= ANDROID_10_API_LEVEL);

export const sharing = {
  shareText: ({ subject, text }) => openShareDialog({ subject, message: text }),

  shareFile: ({ baseName, extension, mimeType, base64 }) => {
    const url = `data:${mimeType};base64,${base64}`;
    const fileOptions = canSystemAppendExtension(mimeType)
      ? { url, filename: baseName }
      : { urls: [url], filenames: [`${baseName}.${extension}`] };
    return openShareDialog({ ...fileOptions, type: mimeType, useInternalStorage: true });
  },
};
