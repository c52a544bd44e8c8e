import Bell from 'lucide-react-native/icons/bell';
import Gift from 'lucide-react-native/icons/gift';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { spacing } from '../../../theme/metrics';

const BENEFITS = [
  { icon: Target, title: 'Limit orders', subtitle: 'Trade at your price, no deposit' },
  { icon: Bell, title: 'Price alerts', subtitle: 'Know when a target is reached' },
  { icon: Gift, title: 'Gift cards and promo codes', subtitle: 'Paid straight to your wallet' },
  { icon: Star, title: 'Watchlist sync', subtitle: 'The same list on every device' },
];

export function ProfileBenefits() {
  return (
    <View style={styles.benefits}>
      <SectionTitle>A free profile adds</SectionTitle>
      {BENEFITS.map(({ icon, title, subtitle }) => (
        <ListRow
          key={title}
          left={<IconCircle icon={icon} color="accentText" background="accentSurface" />}
          title={title}
          subtitle={subtitle}
          isInset={false}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { marginTop: spacing.md },
});
