import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { toCalendarDate } from '../../domain/dates/calendarDate';
import type { Entitlement } from '../../domain/records';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../hooks/useServices';
import { useFormatters } from '../../i18n/useFormatters';

interface SubscriptionStatusProps {
  entitlement: Entitlement;
  onContinue: () => void;
}

export function SubscriptionStatus({
  entitlement: { plan, expiresAt },
  onContinue,
}: SubscriptionStatusProps) {
  const { t } = useTranslation(['paywall', 'common']);
  const { formatDate } = useFormatters();
  const { billing } = useServices();
  const openLink = useOpenLink();
  return (
    <>
      <ListGroup>
        {plan !== 'none' && expiresAt !== null && (
          <ListRow
            icon="circle-check"
            title={t(`plans.${plan}`)}
            subtitle={t('subscribed.until', { date: formatDate(toCalendarDate(expiresAt)) })}
          />
        )}
        <ListRow
          role="link"
          icon="credit-card"
          title={t('subscribed.manage')}
          onPress={() => openLink(billing.managementUrl)}
        />
      </ListGroup>
      <Button label={t('common:actions.continue')} onPress={onContinue} />
    </>
  );
}
