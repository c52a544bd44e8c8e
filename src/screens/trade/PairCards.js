import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AmountCard } from '../../components/AmountCard';
import { Icon } from '../../components/Icon';
import { TokenPickerSheet } from '../../components/TokenPickerSheet';
import { Touchable } from '../../components/Touchable';
import { TOKENS } from '../../ethereum/catalog';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ANIMATION_MS, MIN_TOUCH_SIZE, radius } from '../../theme/metrics';
import { removeGrouping } from '../../utils/orderText';
import { flipPair, replacePairToken } from './tradePair';

const SWAPPABLE_TOKENS = TOKENS.filter(token => token.swappable);
const CARD_GAP = 6;

/** The two sides of a trade. `srcCard` and `dstCard` are props for each side's AmountCard. */
export function PairCards({ pair, onChangePair, srcCard, dstCard }) {
  const styles = useStyles();
  const { haptics } = useServices().platform;
  const [pickerSide, setPickerSide] = useState(null);
  const [flipCount, setFlipCount] = useState(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${flipCount * 180}deg`, { duration: ANIMATION_MS }) }],
  }));

  // An amount fixes a default pair, which could otherwise change under it when a token arrives.
  const hasAmount = srcCard.value !== '';
  useEffect(() => {
    if (hasAmount) onChangePair(pair);
  }, [hasAmount, onChangePair, pair]);

  function changePair(nextPair) {
    // An amount follows its token to the other side.
    if (nextPair.srcToken === pair.dstToken) {
      srcCard.onChangeText(removeGrouping(dstCard.value));
    }
    onChangePair(nextPair);
  }

  function handleFlip() {
    haptics.trigger('selection');
    setFlipCount(flipCount + 1);
    changePair(flipPair(pair));
  }

  function handleSelect(token) {
    // The picker's rows can still be pressed while it closes.
    if (pickerSide) {
      changePair(replacePairToken(pair, pickerSide, token));
    }
  }

  return (
    <View>
      <AmountCard token={pair.srcToken} onTokenPress={() => setPickerSide('srcToken')} {...srcCard} />
      <Touchable aria-label="Switch tokens" onPress={handleFlip} style={styles.flipButton}>
        <Animated.View style={rotationStyle}>
          <Icon icon={ArrowDownUp} size={18} color="onPrimary" />
        </Animated.View>
      </Touchable>
      <AmountCard token={pair.dstToken} onTokenPress={() => setPickerSide('dstToken')} {...dstCard} />
      <TokenPickerSheet
        isVisible={pickerSide !== null}
        tokens={SWAPPABLE_TOKENS}
        selectedAddress={pair[pickerSide]?.address}
        onSelect={handleSelect}
        onClose={() => setPickerSide(null)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  flipButton: {
    zIndex: 1,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginVertical: (CARD_GAP - MIN_TOUCH_SIZE) / 2,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
