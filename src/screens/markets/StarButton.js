import Star from 'lucide-react-native/icons/star';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../hooks/useServices';
import { selectIsWatched, watchlistToggled } from '../../slices/watchlistSlice';

export function StarButton({ token, size = 19 }) {
  const dispatch = useDispatch();
  const { haptics } = useServices().platform;
  const isWatched = useSelector(state => selectIsWatched(state, token.address));

  function toggleWatched() {
    haptics.trigger('selection');
    dispatch(watchlistToggled(token.address));
  }

  return (
    <IconButton
      icon={Star}
      size={size}
      label={`${isWatched ? 'Stop watching' : 'Watch'} ${token.symbol}`}
      color={isWatched ? 'accent' : 'textSecondary'}
      fill={isWatched ? 'accent' : undefined}
      onPress={toggleWatched}
    />
  );
}
