import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useDispatch, useSelector } from 'react-redux';
import { StarArt } from '../../../components/art/StarArt';
import { ScreenBody } from '../../../components/ScreenBody';
import { StateView } from '../../../components/StateView';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { useServices } from '../../../hooks/useServices';
import { selectWatchedTokens, watchlistReordered } from '../../../slices/watchlistSlice';
import { spacing } from '../../../theme/metrics';
import { SuggestedTokens } from './SuggestedTokens';
import { WatchlistEditRow } from './WatchlistEditRow';
import { WatchlistRow } from './WatchlistRow';

const DRAG_ACTIVATION_DISTANCE = 10;
const MAX_TOKEN_COUNT_WITH_SUGGESTIONS = 3;

const getTokenKey = token => token.address;

export function Watchlist() {
  const dispatch = useDispatch();
  const { haptics } = useServices().platform;
  const tokens = useSelector(selectWatchedTokens);
  const [isEditing, setIsEditing] = useState(false);

  function moveToken(fromIndex, toIndex) {
    if (fromIndex === toIndex) return;
    const addresses = tokens.map(getTokenKey);
    const [movedAddress] = addresses.splice(fromIndex, 1);
    addresses.splice(toIndex, 0, movedAddress);
    dispatch(watchlistReordered(addresses));
    AccessibilityInfo.announceForAccessibility(`${tokens[fromIndex].symbol} is now ${toIndex + 1} of ${tokens.length}`);
  }

  function renderRow({ item: token, drag, isActive }) {
    if (!isEditing) return <WatchlistRow token={token} isDragging={isActive} onDragStart={drag} />;
    const index = tokens.indexOf(token);
    return (
      <WatchlistEditRow
        token={token}
        isFirst={index === 0}
        isLast={index === tokens.length - 1}
        onMove={offset => moveToken(index, index + offset)}
      />
    );
  }

  if (tokens.length === 0) {
    return (
      <ScreenBody>
        <View>
          <StateView art={<StarArt />} title="Nothing here yet" message="Star tokens in Markets to follow them" />
        </View>
        <SuggestedTokens />
      </ScreenBody>
    );
  }

  const suggestions = (
    <View style={styles.suggestions}>
      <Text variant="caption" color="textSecondary">
        Popular tokens
      </Text>
      <SuggestedTokens />
    </View>
  );

  return (
    <>
      <View style={styles.header}>
        <Text variant="caption" color="textSecondary">
          {tokens.length === 1 ? '1 token' : `${tokens.length} tokens`}
        </Text>
        <TextLink label={isEditing ? 'Done' : 'Edit'} onPress={() => setIsEditing(!isEditing)} />
      </View>
      <DraggableFlatList
        data={tokens}
        keyExtractor={getTokenKey}
        renderItem={renderRow}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        onDragBegin={() => haptics.trigger('impact')}
        onPlaceholderIndexChange={() => haptics.trigger('selection')}
        onDragEnd={({ from, to }) => moveToken(from, to)}
        ListFooterComponent={tokens.length <= MAX_TOKEN_COUNT_WITH_SUGGESTIONS ? suggestions : null}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.list}
        contentContainerStyle={styles.rows}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  list: { flex: 1 },
  rows: { paddingBottom: spacing.xl },
  suggestions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
});
