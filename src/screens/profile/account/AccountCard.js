import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import { useSelector } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { SessionExpiredNotice } from '../../../components/SessionExpiredNotice';
import { Routes } from '../../../navigation/routes';
import { selectAccount, selectEmail } from '../../../slices/accountSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius } from '../../../theme/metrics';
import { Avatar } from './Avatar';

export function AccountCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const account = useSelector(selectAccount);
  const email = useSelector(selectEmail);
  const chevron = <Icon icon={ChevronRight} size={19} />;

  if (account) {
    return (
      <ListRow
        left={<Avatar displayName={account.displayName} />}
        title={account.displayName}
        subtitle={email}
        right={chevron}
        style={styles.card}
        onPress={() => navigation.navigate(Routes.ACCOUNT)}
      />
    );
  }

  return (
    <>
      <ListRow
        left={<IconCircle icon={UserRound} size={44} color="ink" background="accent" />}
        title="Sign in or sign up"
        subtitle="Orders, alerts and gifts"
        right={chevron}
        style={styles.card}
        onPress={() => navigation.navigate(Routes.SIGN_IN)}
      />
      <SessionExpiredNotice />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { minHeight: 76, borderRadius: radius.card, backgroundColor: colors.surface },
}));
