import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineArt } from '../../components/art/OfflineArt';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StateView } from '../../components/StateView';
import { useCopy } from '../../hooks/useCopy';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';

export function ExplorerScreen({ route }) {
  const styles = useStyles();
  const { config, platform } = useServices();
  const copyText = useCopy();
  const [status, setStatus] = useState('loading');
  const url = `${config.explorerUrl}/tx/${route.params.hash}`;
  const copyButton = (
    <IconButton icon={Link} size={20} label="Copy link" onPress={() => copyText(url, 'Link copied')} />
  );

  return (
    <Screen header={<ScreenHeader title="Block explorer" right={copyButton} />} isScrollable={false}>
      {status === 'failed' ? (
        <StateView
          art={<OfflineArt />}
          title="The explorer didn’t load"
          message="Check your connection and try again."
          action={{ label: 'Retry', onPress: () => setStatus('loading') }}
        />
      ) : (
        <platform.WebView
          url={url}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
          style={styles.page}
        />
      )}
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
          <SkeletonRows rowCount={8} />
        </View>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1 },
  placeholder: { backgroundColor: colors.background },
}));
