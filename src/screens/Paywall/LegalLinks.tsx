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
  const closeSheet = () => setOpenName(null);
  return (
    <View style={styles.legalLinks}>
      {DOCUMENT_NAMES.map((name) => (
        <Button
          key={name}
          variant="text"
          size="small"
          label={t(`${name}.title`)}
          onPress={() => setOpenName(name)}
        />
      ))}
      {openName && (
        <Sheet isOpen title={t(`${openName}.title`)} onClose={closeSheet}>
          <Text>{t(`${openName}.body`)}</Text>
          <Button variant="secondary" label={t('common:actions.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </View>
  );
}
