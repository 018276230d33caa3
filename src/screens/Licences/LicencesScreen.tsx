import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { Screen } from '../../components/Screen/Screen';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { Sheet } from '../../components/Sheet/Sheet';
import { UserText } from '../../components/UserText/UserText';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING, useStyles } from '../../theme';
import licences from './licences.generated.json';
import { createStyles } from './Licences.styles';

type Notice = (typeof licences.packages)[number];

export function LicencesScreen({ navigation }: RootScreenProps<'Licences'>) {
  const { t } = useTranslation('settings');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [notice, setNotice] = useState<Notice | null>(null);

  const renderRow = (item: Notice) => (
    <ListRow
      key={item.name}
      title={item.name}
      subtitle={item.licence}
      onPress={() => setNotice(item)}
    />
  );

  function renderPackage({ item, index }: ListRenderItemInfo<Notice>) {
    const isLast = index === licences.packages.length - 1;
    return (
      <View style={[styles.row, index === 0 && styles.firstRow, isLast && styles.lastRow]}>
        {renderRow(item)}
        {!isLast && <View style={styles.separator} />}
      </View>
    );
  }

  return (
    <Screen>
      <NavigationHeader title={t('licences.title')} onBack={navigation.goBack} />
      <FlashList
        data={licences.packages}
        keyExtractor={({ name }) => name}
        renderItem={renderPackage}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
        ListHeaderComponent={
          <View style={styles.header}>
            <ListGroup title={t('licences.credits')}>{licences.credits.map(renderRow)}</ListGroup>
            <SectionHeader title={t('licences.packages')} />
          </View>
        }
      />
      {notice && (
        <Sheet isOpen title={notice.name} onClose={() => setNotice(null)}>
          <UserText variant="bodySmall" color="textMuted" align="natural">
            {`${notice.copyright}\n\n${licences.texts[notice.textIndex]}`.trim()}
          </UserText>
        </Sheet>
      )}
    </Screen>
  );
}
