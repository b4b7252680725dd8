import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
  readText: () => Clipboard.getString(),
  writeText: text => Clipboard.setString(text),
};
