import { useNavigation } from '@react-navigation/native';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { TokenLogo } from '../../../components/TokenLogo';
import { Routes } from '../../../navigation/routes';
import { selectBalance } from '../../../slices/balancesSlice';
import { selectAreBalancesHidden } from '../../../slices/settingsSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/metrics';
import { HIDDEN_VALUE, formatTokenAmount } from '../../../utils/format';
import { WatchlistFigures } from './WatchlistFigures';

function selectHoldingText(state, token) {
  const balance = selectBalance(state, token.address);
  if (balance === null) return token.name;
  if (selectAreBalancesHidden(state)) return `${HIDDEN_VALUE} held`;
  return balance === 0n ? 'None held' : `${formatTokenAmount(balance, token.decimals)} held`;
}

export const WatchlistRow = memo(function WatchlistRow({ token, isDragging, onDragStart }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const holdingText = useSelector(state => selectHoldingText(state, token));

  return (
    <View style={[styles.row, isDragging && styles.dragging]}>
      <ListRow
        isInset={false}
        style={styles.content}
        left={<TokenLogo token={token} />}
        title={token.symbol}
        subtitle={holdingText}
        right={<WatchlistFigures priceId={token.priceId} />}
        onPress={() => navigation.navigate(Routes.TOKEN_DETAIL, { tokenAddress: token.address })}
        onLongPress={onDragStart}
      />
      <IconButton
        icon={GripVertical}
        size={18}
        color="textSecondary"
        label={`Reorder ${token.symbol}`}
        accessibilityHint="Drag up or down, or choose Edit to move it with buttons."
        onPressIn={onDragStart}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: spacing.xs, paddingLeft: spacing.md },
  dragging: {
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 16px -8px ${colors.backdrop}`,
  },
  content: { flex: 1 },
}));
