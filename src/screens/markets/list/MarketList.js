import { useDispatch, useSelector } from 'react-redux';
import { refreshPrices } from '../../../actions/pricesActions';
import { ErrorState } from '../../../components/ErrorState';
import { ScreenBody } from '../../../components/ScreenBody';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { selectIsOffline } from '../../../slices/connectionSlice';
import { selectHasPrices, selectPricesError } from '../../../slices/pricesSlice';
import { AppError } from '../../../utils/errors';
import { MarketTable } from './MarketTable';

const OFFLINE_ERROR = { code: 'unreachable', message: 'You’re offline. Prices appear once you reconnect.' };

/** The table of `category`, or the reason why there are no prices to put in it. */
export function MarketList({ category, query }) {
  const dispatch = useDispatch();
  const hasPrices = useSelector(selectHasPrices);
  const error = useSelector(state => (selectIsOffline(state) ? OFFLINE_ERROR : selectPricesError(state)));

  if (hasPrices) return <MarketTable category={category} query={query} />;
  if (!error) return <SkeletonRows rowCount={9} />;
  return (
    <ScreenBody>
      <ErrorState
        title="No prices yet"
        error={new AppError(error.code, error.message)}
        onRetry={() => dispatch(refreshPrices())}
      />
    </ScreenBody>
  );
}
