import FileKey from 'lucide-react-native/icons/file-key';
import FileUp from 'lucide-react-native/icons/file-up';
import { ActivityIndicator } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

/** Invites the user to choose a file, then shows the chosen one. */
export function KeystoreFileCard({ file, isDecrypting, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();

  if (file) {
    return (
      <ListRow
        left={<IconCircle icon={FileKey} size={40} color="ink" background="accent" />}
        title={file.name}
        subtitle={isDecrypting ? 'Unlocking the file…' : 'Keystore file'}
        right={
          isDecrypting ? (
            <ActivityIndicator color={colors.textSecondary} />
          ) : (
            <TextLink label="Change" onPress={onPress} />
          )
        }
        style={styles.chosenFile}
      />
    );
  }

  return (
    <Touchable aria-label="Choose file" onPress={onPress} style={styles.picker}>
      <IconCircle icon={FileUp} size={56} color="ink" background="accent" />
      <Text variant="rowTitle">Choose file</Text>
      <Text variant="secondary" color="textSecondary" align="center">
        A keystore from geth, MyEtherWallet or another wallet. Its name often starts with UTC.
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  picker: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.amountCard,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  chosenFile: {
    marginBottom: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
