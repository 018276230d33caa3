import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { NavigationHeader } from '../NavigationHeader/NavigationHeader';
import { Screen } from '../Screen/Screen';
import { styles } from './ErrorScreen.styles';

export interface ErrorScreenProps {
  onBack?: () => void;
  /** An `ErrorMessage`, which is centred. */
  children: ReactNode;
}

export function ErrorScreen({ onBack, children }: ErrorScreenProps) {
  return (
    <Screen edges={['top', 'bottom']}>
      {onBack && <NavigationHeader onBack={onBack} />}
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Screen>
  );
}
