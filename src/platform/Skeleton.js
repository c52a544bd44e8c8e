import ReanimatedSkeleton from 'react-native-reanimated-skeleton';

// The library's default container fills and centers in its parent.
const CONTAINER_STYLE = {};

export function Skeleton({ isAnimated, ...skeletonProps }) {
  return (
    <ReanimatedSkeleton
      isLoading
      animationType={isAnimated ? 'shiver' : 'none'}
      containerStyle={CONTAINER_STYLE}
      {...skeletonProps}
    />
  );
}
