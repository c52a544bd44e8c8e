import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { requestOrderCancel } from '../../../actions/orderActions';
import { ActionError } from '../../../components/ActionError';
import { DetailRow } from '../../../components/DetailRow';
import { NetworkFeeRow } from '../../../components/NetworkFeeRow';
import { Notice } from '../../../components/Notice';
import { QueueNotice } from '../../../components/QueueNotice';
import { Sheet } from '../../../components/Sheet';
import { StepButton } from '../../../components/StepButton';
import { Text } from '../../../components/Text';
import { createCancelOrderIntent } from '../../../ethereum/order';
import { useServices } from '../../../hooks/useServices';
import { useTransactionSteps } from '../../../hooks/useTransactionSteps';
import { Routes } from '../../../navigation/routes';
import { selectWallets } from '../../../slices/walletsSlice';
import { describeOrder } from '../../../utils/orderText';

export function OnChainCancelSheet({ order, isVisible, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { settlementAddress } = useServices().config;
  const walletId = useSelector(state => selectWallets(state).find(({ address }) => address === order.maker)?.id);
  // Each refetch replaces `order`, and a new step would be simulated again.
  const { id, srcToken, dstToken, srcAmount, nonce } = order;
  const step = useMemo(
    () => ({
      title: 'Cancel on chain',
      actionLabel: 'Pay fee and cancel',
      intent: createCancelOrderIntent({ srcToken, dstToken, srcAmount, nonce }, settlementAddress),
      // Keeps the order from filling while the transaction is pending.
      beforeSign: () => dispatch(requestOrderCancel(id)),
    }),
    [dispatch, id, srcToken, dstToken, srcAmount, nonce, settlementAddress],
  );
  const flow = useTransactionSteps(isVisible ? [step] : [], walletId);
  // The contract reverts only for a nonce that is already used.
  const isAlreadyClosed = flow.statuses[0] === 'done' || flow.error?.code === 'simulation_reverted';

  function handleSubmitted(transactionId) {
    onClose();
    navigation.navigate(Routes.TRANSACTION_DETAIL, { id: transactionId });
  }

  const footer = isAlreadyClosed ? (
    <Notice tone="positive">This order is already closed on chain, so there is nothing to pay.</Notice>
  ) : (
    <>
      <ActionError error={flow.error} />
      {flow.nextStep && <StepButton flow={flow} onSubmitted={handleSubmitted} />}
    </>
  );

  return (
    <Sheet isVisible={isVisible} title="Cancel on chain" footer={footer} onClose={onClose}>
      <Text color="textSecondary">
        A normal cancel is free and tells Koban not to fill the order. This one is recorded on Ethereum, so the order
        can never fill, even if Koban’s server is hacked.
      </Text>
      <View>
        <DetailRow label="Order" value={describeOrder(order)} />
        {!isAlreadyClosed && <NetworkFeeRow feeWei={flow.request?.feeWei} />}
      </View>
      {!flow.hasStarted && <QueueNotice />}
    </Sheet>
  );
}
