import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
  readText: async () => {
    const text = await Clipboard.getString();
    // On Android the library returns the string "null" for a clip without text, such as an image.
    return text === 'null' ? '' : text;
  },
  writeText: text => Clipboard.setString(text),
};
