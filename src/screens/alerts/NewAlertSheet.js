import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createAlert } from '../../actions/alertActions';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PresetButtons } from '../../components/PresetButtons';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { TokenLogo } from '../../components/TokenLogo';
import { TokenPickerSheet } from '../../components/TokenPickerSheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { selectActiveAlerts } from '../../slices/alertsSlice';
import { selectIsOffline } from '../../slices/connectionSlice';
import { selectCurrency } from '../../slices/settingsSlice';
import { formatPrice, formatSignedPercent } from '../../utils/format';
import { calculatePresetTarget, describeDistance } from './alertTarget';
import { TargetField } from './TargetField';
import { useAlertPrice } from './useAlertPrice';
import { validateAlertDraft } from './validateAlertDraft';

const DIRECTION_OPTIONS = [
  { value: 'above', label: 'Above', icon: TrendingUp },
  { value: 'below', label: 'Below', icon: TrendingDown },
];
const PRESET_PERCENTS = { above: [1, 5, 10, 25], below: [-1, -5, -10, -25] };

/** `draft` is `{ token, direction, targetText }`, and `onChange` receives the fields that changed. */
export function NewAlertSheet({ isVisible, draft, onChange, onCreated, onClose }) {
  const { token, direction, targetText } = draft;
  const dispatch = useDispatch();
  const { haptics } = useServices().platform;
  const currency = useSelector(selectCurrency);
  const isOffline = useSelector(selectIsOffline);
  const activeAlerts = useSelector(selectActiveAlerts);
  const price = useAlertPrice({ priceId: token.priceId, currency });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { alert, error } = validateAlertDraft(draft, { price, currency, activeAlerts, isOffline });

  const creation = useAsyncAction(async () => {
    await dispatch(createAlert(alert));
    haptics.trigger('success');
    await onCreated();
  });

  function changeDraft(changes) {
    creation.clearError();
    onChange(changes);
  }

  function selectToken(selectedToken) {
    if (selectedToken !== token) changeDraft({ token: selectedToken, targetText: '' });
  }

  const presets = PRESET_PERCENTS[direction].map(percent => ({
    value: percent,
    label: formatSignedPercent(percent, 0),
  }));
  const footer = (
    <Button label="Create alert" disabled={alert === null} isLoading={creation.isRunning} onPress={creation.run} />
  );

  return (
    <>
      <Sheet isVisible={isVisible} title="New alert" footer={footer} onClose={onClose} onHide={creation.clearError}>
        <ListRow
          left={<TokenLogo token={token} />}
          title={token.name}
          subtitle={`Now ${formatPrice(price, currency)}`}
          right={<Icon icon={ChevronDown} size={20} />}
          isInset={false}
          accessibilityHint="Changes the token"
          onPress={() => setIsPickerOpen(true)}
        />
        <SegmentedControl
          options={DIRECTION_OPTIONS}
          value={direction}
          onChange={value => changeDraft({ direction: value })}
        />
        <TargetField
          value={targetText}
          currency={currency}
          hint={alert ? describeDistance(alert.target, price) : 'Enter a target price'}
          error={creation.isRunning ? null : error}
          onChangeText={text => changeDraft({ targetText: text })}
        />
        <PresetButtons
          options={presets}
          disabled={price === undefined}
          onSelect={percent => changeDraft({ targetText: calculatePresetTarget(price, percent) })}
        />
        <ActionError error={creation.error} />
      </Sheet>
      <TokenPickerSheet
        isVisible={isPickerOpen}
        selectedAddress={token.address}
        onSelect={selectToken}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
