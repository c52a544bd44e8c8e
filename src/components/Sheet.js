import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ANIMATION_MS, radius, spacing } from '../theme/metrics';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { QueuedModal } from './QueuedModal';
import { Text } from './Text';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

/** A bottom sheet. With `isScrollable={false}` it is full height and unpadded, for a list that scrolls by itself. */
export function Sheet({ isVisible, onClose, onHide, title, footer, isScrollable = true, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.value }] }));

  const swipeGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(event => {
      dragDistance.value = Math.max(0, event.translationY);
    })
    .onEnd(event => {
      const isClosing = event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY;
      if (isClosing) scheduleOnRN(onClose);
      dragDistance.value = withDelay(isClosing ? 2 * ANIMATION_MS : 0, withTiming(0, { duration: ANIMATION_MS }));
    });

  const sizeStyle = isScrollable ? styles.contentHeight : styles.fullHeight;
  const layoutStyle = [styles.layout, { marginTop: insets.top + spacing.xl }];

  return (
    <QueuedModal isVisible={isVisible} onClose={onClose} onHide={onHide} layoutStyle={layoutStyle}>
      <GestureHandlerRootView style={sizeStyle}>
        <Animated.View style={[styles.sheet, sizeStyle, { paddingBottom: insets.bottom }, dragStyle]}>
          <GestureDetector gesture={swipeGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
                <IconButton icon={X} label="Close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" {...scrollViewProps}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <Footer hasDivider={isOverflowing}>{footer}</Footer>}
        </Animated.View>
      </GestureHandlerRootView>
    </QueuedModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  layout: { justifyContent: 'flex-end' },
  contentHeight: { flexShrink: 1 },
  fullHeight: { flex: 1 },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, backgroundColor: colors.background },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: 5, paddingLeft: spacing.lg, paddingRight: 5 },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
