import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { Text } from '../../components/Text/Text';
import { getYearlySavingRatio, type Plan } from '../../domain/subscriptions/plans';
import { useStyles, useTheme } from '../../theme';
import { createStyles } from './Paywall.styles';
import { PlanCard } from './PlanCard';
import { usePlanOffers } from './usePlanOffers';
import type { usePurchase } from './usePurchase';

export function PlanPicker({ purchase }: { purchase: ReturnType<typeof usePurchase> }) {
  const { t } = useTranslation(['paywall', 'common']);
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { offers, reloadOffers } = usePlanOffers(purchase.isOnline);
  const [selectedPlan, setSelectedPlan] = useState<Plan | null>(null);

  const notice = purchase.notice && <Banner {...purchase.notice} />;

  if (offers === null) {
    return (
      <>
        {notice}
        <Card style={styles.placeholder}>
          <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />
        </Card>
      </>
    );
  }

  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];
  if (!selectedOffer) {
    return (
      <>
        {notice}
        <Card style={styles.placeholder}>
          <Text color="textMuted" align="center">
            {t('plansUnavailable')}
          </Text>
          <Button
            size="medium"
            variant="tint"
            label={t('common:actions.retry')}
            onPress={reloadOffers}
          />
        </Card>
      </>
    );
  }

  return (
    <>
      <View role="radiogroup" style={styles.plans}>
        {offers.map((offer) => (
          <PlanCard
            key={offer.plan}
            offer={offer}
            savingRatio={offer.plan === 'yearly' ? getYearlySavingRatio(offers) : null}
            isSelected={offer === selectedOffer}
            onPress={() => setSelectedPlan(offer.plan)}
          />
        ))}
      </View>
      {notice}
      <Button
        label={t(purchase.isUnconfirmed ? 'common:actions.retry' : 'subscribe')}
        isLoading={purchase.isPending}
        isDisabled={!purchase.isOnline}
        onPress={
          purchase.isUnconfirmed
            ? purchase.startConfirmation
            : () => purchase.startPurchase(selectedOffer.plan)
        }
      />
      <Text variant="caption" color="textMuted" align="center">
        {t(`renewal.${selectedOffer.plan}`, { price: selectedOffer.displayPrice })}
      </Text>
    </>
  );
}
