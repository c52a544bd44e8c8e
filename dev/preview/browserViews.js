import { View } from 'react-native';

const FRAME_STYLE = { flex: 1, border: 0 };

export function Skeleton({ layout, boneColor }) {
  return layout.map((boneStyle, index) => <View key={index} style={[boneStyle, { backgroundColor: boneColor }]} />);
}

export function WebView({ url, onLoad, style }) {
  return (
    <View style={style}>
      <iframe title="Web view" src={url} onLoad={onLoad} style={FRAME_STYLE} />
    </View>
  );
}
