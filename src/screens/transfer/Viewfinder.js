import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const FRAME_SIZE = 220;
const FRAME_CORNERS =
  'M3 47V23A20 20 0 0 1 23 3h24M173 3h24a20 20 0 0 1 20 20v24M217 173v24a20 20 0 0 1-20 20h-24M47 217H23a20 20 0 0 1-20-20v-24';

export function Viewfinder({ isActive, error, onScan, onCameraError }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { QrScannerView } = useServices().platform.camera;

  return (
    <View style={styles.viewfinder}>
      <QrScannerView isActive={isActive} onScan={onScan} onError={onCameraError} style={StyleSheet.absoluteFill} />
      <View aria-hidden>
        <Svg width={FRAME_SIZE} height={FRAME_SIZE} fill="none">
          <Path d={FRAME_CORNERS} stroke={colors.accent} strokeWidth={5} strokeLinecap="round" />
        </Svg>
      </View>
      <View style={styles.message}>
        {error ? (
          <Notice tone="negative">{error}</Notice>
        ) : (
          <Text variant="secondary" weight="medium" color="paper" align="center" style={styles.hint}>
            Point at an Ethereum QR code
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.lg,
    marginTop: spacing.sm,
    paddingBottom: 48,
    overflow: 'hidden',
    borderRadius: radius.dialog,
    backgroundColor: colors.ink,
  },
  message: { position: 'absolute', right: spacing.md, bottom: spacing.lg, left: spacing.md },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.charcoal,
  },
}));
