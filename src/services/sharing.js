import { Platform } from 'react-native';
import Share from 'react-native-share';

const ANDROID_10_API_LEVEL = 29;

// The second tap of a double tap joins the pending share instead of opening another dialog. That
// ends after a timeout, because the library never settles when iOS declines to present the dialog.
const DOUBLE_TAP_TIMEOUT_MS = 1500;
let pendingShare = null;

// Cancelling is not an error, and the result is dropped: Android reports completed shares as
// cancelled.
const openShareDialog = async options => {
  if (pendingShare === null || Date.now() - pendingShare.startTime > DOUBLE_TAP_TIMEOUT_MS) {
    pendingShare = {
      startTime: Date.now(),
      promise: Share.open({ ...options, failOnCancel: false }),
    };
  }
  try {
    await pendingShare.promise;
  } finally {
    pendingShare = null;
  }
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
