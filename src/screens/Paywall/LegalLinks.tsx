import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Sheet } from '../../components/Sheet/Sheet';
import { Text } from '../../components/Text/Text';
import { useStyles } from '../../theme';
import { createStyles } from './Paywall.styles';

const DOCUMENT_NAMES = ['terms', 'privacy'] as const;

/** Opens the subscription terms and the privacy notice, which ship with the app. */
export function LegalLinks() {
  const { t } = useTranslation(['paywall', 'common']);
  const styles = useStyles(createStyles);
  const [openName, setOpenName] = useState<(typeof DOCUMENT_NAMES)[number] | null>(null);
  return (
    <View style={styles.legalLinks}>
      {DOCUMENT_NAMES.map((name) => (
        <View key={name}>
          <Button
            variant="text"
            size="small"
            label={t(`${name}.title`)}
            onPress={() => setOpenName(name)}
          />
          <Sheet
            isOpen={openName === name}
            title={t(`${name}.title`)}
            onClose={() => setOpenName(null)}
          >
            <Text>{t(`${name}.body`)}</Text>
            <Button
              variant="secondary"
              label={t('common:actions.done')}
              onPress={() => setOpenName(null)}
            />
          </Sheet>
        </View>
      ))}
    </View>
  );
}
