import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice';
import { Routes } from '../../navigation/routes';
import { getErrorMessage } from '../../utils/errors';

/** Why a transfer cannot be sent, with the step that helps. */
export function EstimateError({ error, onRetry }) {
  const navigation = useNavigation();
  const action =
    error.code === 'insufficient_funds'
      ? { label: 'Receive ETH', onPress: () => navigation.navigate(Routes.RECEIVE) }
      : { label: 'Retry', onPress: onRetry };

  return (
    <Notice tone="negative" action={action}>
      {getErrorMessage(error)}
    </Notice>
  );
}
