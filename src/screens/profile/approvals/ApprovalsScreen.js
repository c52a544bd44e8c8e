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
      return <ErrorState title="Your approvals didn’t load" error={error} onRetry={reload} />;
    }
    if (!groups) {
      return <SkeletonRows rowCount={3} />;
    }
    if (groups.length === 0) {
      return (
        <StateView
          art={<ShieldArt />}
          title="No approvals"
          message="Before you trade a token, you approve the amount that the trade may take. Unused approvals show here."
          action={{ label: 'Swap tokens', onPress: () => navigateToTab(navigation, Routes.TRADE, { tab: 'swap' }) }}
        />
      );
    }
    return (
      <ScreenBody>
        <OfflineBanner message="Revoking is paused." />
        <Text color="textSecondary">
          An approval lets a swap or limit order take a token from this wallet. Approvals for other apps’ contracts
          aren’t listed.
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
