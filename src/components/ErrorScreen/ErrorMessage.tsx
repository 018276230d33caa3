import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState/EmptyState';
import { Plant } from '../Plant/Plant';

export interface ErrorMessageProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorMessage({ title, message, onRetry }: ErrorMessageProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      artwork={<Plant species="tulip" stage={3} isWilted size={128} />}
      title={title}
      message={message}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
