import { useAnnouncement } from '../hooks/useAnnouncement';
import { getErrorMessage } from '../utils/errors';
import { ErrorArt } from './art/ErrorArt';
import { OfflineArt } from './art/OfflineArt';
import { StateView } from './StateView';

export function ErrorState({ error, title = 'That didn’t load', onRetry }) {
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <StateView
      art={error.code === 'unreachable' ? <OfflineArt /> : <ErrorArt />}
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: () => onRetry() }}
    />
  );
}
