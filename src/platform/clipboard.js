import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
  getText: () => Clipboard.getString(),
  setText: text => Clipboard.setString(text),
};
