/* global Response */

const LOCAL_URL_PATTERN = /^(file|content):\/\//;

/**
 * Resolves to the `byteCount` and `text` of a file on the phone. `text` is null when `byteCount`
 * exceeds `maxByteCount` and, on iOS, when the file is not valid UTF-8.
 */
export const readLocalFile = async (url, maxByteCount) => {
  if (!LOCAL_URL_PATTERN.test(url)) {
    throw new Error('url must have the scheme file or content');
  }
  // On Android, MainActivity appends the size, because fetch would load the whole file first.
  const [fileUrl, declaredByteCount] = url.split('#byteCount=');
  if (Number(declaredByteCount) > maxByteCount) {
    return { byteCount: Number(declaredByteCount), text: null };
  }
  // React Native serves both schemes from the device, without a network request.
  const response = await fetch(fileUrl);
  const blob = await response.blob();
  try {
    const text = blob.size <= maxByteCount ? await new Response(blob).text() : null;
    return { byteCount: blob.size, text: text ?? null };
  } finally {
    blob.close();
  }
};
