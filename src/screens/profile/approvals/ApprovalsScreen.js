import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { OfflineArt } from '../../../components/art/OfflineArt';
import { ShieldArt } from '../../../components/art/ShieldArt';
import { ErrorState } from '../../../components/ErrorState';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionTitle } from '../../../components/SectionTitle';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { StateView } from '../../../components/StateView';
import { Text } from '../../../components/Text';
import { Routes, navigateToTab } from '../../../navigation/routes';
import { selectIsOffline } from '../../../slices/connectionSlice';
import { ApprovalRow } from './ApprovalRow';
import { RevokeSheet } from './RevokeSheet';
import { useApprovals } from './useApprovals';

export function ApprovalsScreen({ navigation }) {
  const isOffline = useSelector(selectIsOffline);
  const { groups, error, reload } = useApprovals();
  const [selectedApproval, setSelectedApproval] = useState(null);

  function renderContent() {
    if (!groups && isOffline) {
      return (
        <StateView art={<OfflineArt />} title="You’re offline" message="Your approvals will load when you reconnect." />
      );
    }
    if (error) {
      return <ErrorState error={error} onRetry={reload} />;
    }
    if (!groups) {
      return <SkeletonRows rowCount={3} />;
    }
    if (groups.length === 0) {
      return (
        <StateView
          art={<ShieldArt />}
          title="No approvals"
          message="The contracts that Koban trades through can’t use any of this wallet’s tokens."
          action={{ label: 'Swap tokens', onPress: () => navigateToTab(navigation, Routes.TRADE, { tab: 'swap' }) }}
        />
      );
    }
    return (
      <ScreenBody>
        <OfflineBanner message="Revoking is paused." />
        <Text>
          The contracts that Koban trades through may use these tokens. Approvals that you gave to other contracts are
          not listed.
        </Text>
        {groups.map(group => (
          <View key={group.title}>
            <SectionTitle>{group.title}</SectionTitle>
            {group.approvals.map(approval => (
              <ApprovalRow key={approval.token.address} approval={approval} onRevoke={setSelectedApproval} />
            ))}
          </View>
        ))}
      </ScreenBody>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Token approvals" />} isScrollable={false}>
      {renderContent()}
      <RevokeSheet approval={selectedApproval} onClose={() => setSelectedApproval(null)} />
    </Screen>
  );
}
