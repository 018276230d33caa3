import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../EmptyState/EmptyState';
import { NavigationHeader } from '../NavigationHeader/NavigationHeader';
import { Plant } from '../Plant/Plant';
import { Screen } from '../Screen/Screen';
import { styles } from './ErrorScreen.styles';

export interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
  onBack?: () => void;
}

export function ErrorScreen({ title, message, onRetry, onBack }: ErrorScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen edges={['top', 'bottom']}>
      {onBack && <NavigationHeader onBack={onBack} />}
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          artwork={<Plant species="tulip" stage={3} isWilted size={128} />}
          title={title}
          message={message}
          action={{ label: t('actions.retry'), onPress: onRetry }}
        />
      </ScrollView>
    </Screen>
  );
}
