import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Euro from 'lucide-react-native/icons/euro';
import Moon from 'lucide-react-native/icons/moon';
import PoundSterling from 'lucide-react-native/icons/pound-sterling';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { OptionSheet } from '../../components/OptionSheet';
import { SettingsRow } from '../../components/SettingsRow';
import { appearanceChanged, currencyChanged, selectAppearance, selectCurrency } from '../../slices/settingsSlice';

const CURRENCY_OPTIONS = [
  { value: 'USD', label: 'USD', description: 'US dollar', icon: DollarSign },
  { value: 'EUR', label: 'EUR', description: 'Euro', icon: Euro },
  { value: 'GBP', label: 'GBP', description: 'British pound', icon: PoundSterling },
];

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', description: 'Follows your phone', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export function CurrencyRow() {
  const dispatch = useDispatch();
  const currency = useSelector(selectCurrency);
  return (
    <OptionRow
      icon={CircleDollarSign}
      label="Display currency"
      options={CURRENCY_OPTIONS}
      value={currency}
      onChange={value => dispatch(currencyChanged(value))}
    />
  );
}

export function AppearanceRow() {
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  return (
    <OptionRow
      icon={SunMoon}
      label="Appearance"
      options={APPEARANCE_OPTIONS}
      value={appearance}
      onChange={value => dispatch(appearanceChanged(value))}
    />
  );
}

function OptionRow({ icon, label, options, value, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <SettingsRow icon={icon} label={label} value={selectedOption.label} onPress={() => setIsSheetVisible(true)} />
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
