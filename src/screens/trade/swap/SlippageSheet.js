import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { PresetButtons } from '../../../components/PresetButtons';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { validateSlippage } from '../../../ethereum/swapRules';
import { formatSlippage } from './swapText';

const PRESETS = [10, 50, 100, 300].map(slippageBps => ({ value: slippageBps, label: formatSlippage(slippageBps) }));
const HIGH_SLIPPAGE_BPS = 100;

export function SlippageSheet({ isVisible, slippageBps, onChange, onClose }) {
  const [editedText, setEditedText] = useState(null);
  const text = editedText ?? String(slippageBps / 100);
  const { slippageBps: enteredBps, error } = validateSlippage(text);

  function handleSave() {
    onChange(enteredBps);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Swap slippage"
      footer={<Button label="Save" disabled={Boolean(error)} onPress={handleSave} />}
      onClose={onClose}
      onHide={() => setEditedText(null)}
    >
      <Text color="textSecondary">
        If the price moves against you by more than this, the swap fails and you keep your tokens. You still pay the
        network fee.
      </Text>
      <PresetButtons
        options={PRESETS}
        value={enteredBps}
        onSelect={presetBps => setEditedText(String(presetBps / 100))}
      />
      <TextField
        label="Maximum slippage"
        value={text}
        error={error}
        hint="From 0.1% to 5%"
        inputMode="decimal"
        selectTextOnFocus
        right={<Text color="textSecondary">%</Text>}
        onChangeText={setEditedText}
      />
      {enteredBps > HIGH_SLIPPAGE_BPS && (
        <Notice>
          You could receive {formatSlippage(enteredBps)} less than quoted. Trading bots look for swaps like this.
        </Notice>
      )}
    </Sheet>
  );
}
