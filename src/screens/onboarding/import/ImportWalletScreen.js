import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { useCaptureBlock } from '../../../hooks/useCaptureBlock';
import { Routes } from '../../../navigation/routes';
import { spacing } from '../../../theme/metrics';
import { useOnboarding } from '../OnboardingContext';
import { KeystorePanel } from './KeystorePanel';
import { PhrasePanel } from './PhrasePanel';
import { PrivateKeyPanel } from './PrivateKeyPanel';

// Each value is the `source` of the wallet that its panel imports.
const TABS = [
  { value: 'phrase', label: 'Phrase', Panel: PhrasePanel },
  { value: 'json', label: 'JSON file', Panel: KeystorePanel },
  { value: 'key', label: 'Private key', Panel: PrivateKeyPanel },
];

export function ImportWalletScreen({ navigation }) {
  const { setDraft } = useOnboarding();
  const [selectedTab, setSelectedTab] = useState('phrase');
  useCaptureBlock();

  function handleTabChange(tab) {
    Keyboard.dismiss();
    setSelectedTab(tab);
  }

  function handleImport(source, keys) {
    setDraft({ ...keys, source, backedUp: true });
    navigation.navigate(Routes.IMPORT_REVIEW);
  }

  return (
    <Screen header={<ScreenHeader title="Import wallet" />} isScrollable={false}>
      <View style={styles.tabs}>
        <UnderlineTabs options={TABS} value={selectedTab} onChange={handleTabChange} />
      </View>
      {TABS.map(({ value, Panel }) => (
        <View key={value} style={value === selectedTab ? styles.panel : styles.hiddenPanel}>
          <Panel onImport={keys => handleImport(value, keys)} />
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  panel: { flex: 1 },
  hiddenPanel: { display: 'none' },
});
