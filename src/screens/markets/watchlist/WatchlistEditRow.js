import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { TokenLogo } from '../../../components/TokenLogo';
import { spacing } from '../../../theme/metrics';
import { StarButton } from '../StarButton';

/** Reorders and removes with buttons, for those who cannot drag. */
export function WatchlistEditRow({ token, isFirst, isLast, onMove }) {
  return (
    <ListRow
      left={<TokenLogo token={token} />}
      title={token.symbol}
      subtitle={token.name}
      right={
        <View style={styles.buttons}>
          <IconButton
            icon={ArrowUp}
            size={19}
            label={`Move ${token.symbol} up`}
            disabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon={ArrowDown}
            size={19}
            label={`Move ${token.symbol} down`}
            disabled={isLast}
            onPress={() => onMove(1)}
          />
          <StarButton token={token} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -spacing.md },
});
