import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Icon } from '../../components/Icon/Icon';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { PlantRow } from '../../components/PlantRow/PlantRow';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectActiveEntitlement } from '../../redux/selectors/entitlement';
import { useStyles } from '../../theme';
import { LegalLinks } from './LegalLinks';
import { createStyles } from './Paywall.styles';
import { PlanPicker } from './PlanPicker';
import { SubscriptionStatus } from './SubscriptionStatus';
import { usePurchase } from './usePurchase';

const BENEFITS = ['actions', 'delegated', 'sources'] as const;
/** The height of everything but the artwork, which gets the rest within `ARTWORK_SIZES`. */
const RESERVED_HEIGHT = 700;
const ARTWORK_SIZES = { min: 56, max: 160 };

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>) {
  const { t } = useTranslation('paywall');
  const styles = useStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();
  const artworkSize = Math.min(
    Math.max(height - RESERVED_HEIGHT * fontScale, ARTWORK_SIZES.min),
    ARTWORK_SIZES.max,
  );
  const entitlement = useAppSelector(selectActiveEntitlement);
  const purchase = usePurchase();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  // On a small screen or with large text, the notice is below the visible area.
  function scrollToNotice() {
    if (purchase.notice && !entitlement) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  function closePaywall() {
    if (route.params?.opensNewReport) {
      navigation.replace('NewReport');
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <NavigationHeader
        onClose={navigation.goBack}
        actions={
          !entitlement && (
            <Button
              variant="text"
              size="medium"
              label={t('restore')}
              isDisabled={purchase.isPending || !purchase.isOnline}
              onPress={purchase.startRestore}
            />
          )
        }
      />
      <ScrollView
        key={entitlement ? 'subscribed' : 'plans'}
        ref={scrollViewRef}
        onContentSizeChange={scrollToNotice}
        contentContainerStyle={styles.content}
      >
        <View style={styles.artwork}>
          <PlantRow size={artworkSize} />
        </View>
        <Text role="heading" variant="title">
          {t(entitlement ? 'subscribed.title' : 'title')}
        </Text>
        <View style={styles.benefits}>
          {BENEFITS.map((benefit) => (
            <View key={benefit} style={styles.row}>
              <Icon name="check" size={20} color="primary" />
              <Text style={styles.fill}>{t(`benefits.${benefit}`)}</Text>
            </View>
          ))}
        </View>
        {entitlement ? (
          <SubscriptionStatus entitlement={entitlement} onContinue={closePaywall} />
        ) : (
          <PlanPicker purchase={purchase} />
        )}
        <LegalLinks />
      </ScrollView>
    </Screen>
  );
}
