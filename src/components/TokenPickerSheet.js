import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { TOKENS } from '../ethereum/catalog';
import { useFiatValue } from '../hooks/useFiatValue';
import { selectBalance } from '../slices/balancesSlice';
import { selectHoldings } from '../slices/portfolioSelectors';
import { spacing } from '../theme/metrics';
import { formatTokenAmount } from '../utils/format';
import { searchTokens } from '../utils/searchTokens';
import { SearchArt } from './art/SearchArt';
import { ListRow } from './ListRow';
import { RowFigures } from './RowFigures';
import { SearchField } from './SearchField';
import { SelectedMark } from './SelectedMark';
import { Sheet } from './Sheet';
import { StateView } from './StateView';
import { TokenLogo } from './TokenLogo';

export function TokenPickerSheet({
  isVisible,
  title = 'Select a token',
  tokens = TOKENS,
  selectedAddress,
  onSelect,
  onClose,
}) {
  function selectToken(token) {
    onSelect(token);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={title} isScrollable={false} onClose={onClose}>
      <TokenList tokens={tokens} selectedAddress={selectedAddress} onSelect={selectToken} />
    </Sheet>
  );
}

function sortHeldFirst(tokens, holdings) {
  const heldTokens = holdings.map(({ token }) => token).filter(token => tokens.includes(token));
  return [...new Set([...heldTokens, ...tokens])];
}

function TokenList({ tokens, selectedAddress, onSelect }) {
  const store = useStore();
  // Sorted once per opening, so that a price change does not move a row under the finger.
  const [sortedTokens] = useState(() => sortHeldFirst(tokens, selectHoldings(store.getState())));
  const [query, setQuery] = useState('');

  return (
    <>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={searchTokens(sortedTokens, query)}
        keyExtractor={token => token.address}
        renderItem={({ item }) => (
          <TokenRow token={item} isSelected={item.address === selectedAddress} onSelect={onSelect} />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <StateView art={<SearchArt />} title="No token found" message="Try another name, symbol or address." />
        }
      />
    </>
  );
}

function TokenRow({ token, isSelected, onSelect }) {
  const balance = useSelector(state => selectBalance(state, token.address));
  const fiatValue = useFiatValue(token, balance);
  return (
    <ListRow
      label={`${token.symbol}, ${token.name}`}
      aria-selected={isSelected}
      left={<TokenLogo token={token} />}
      title={token.symbol}
      subtitle={token.name}
      right={
        <>
          {balance > 0n && <RowFigures primary={formatTokenAmount(balance, token.decimals)} secondary={fiatValue} />}
          {isSelected && <SelectedMark />}
        </>
      }
      onPress={() => onSelect(token)}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
