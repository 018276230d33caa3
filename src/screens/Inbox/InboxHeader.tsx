import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet/ActionSheet';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/IconButton/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';

/** The widths, divided by the font scale, at which the Clarify button's parts fit on one line. */
const MIN_WIDTH_FOR_LABEL = 360;
const MIN_WIDTH_FOR_ICON_AND_LABEL = 390;

interface InboxHeaderProps {
  itemCount: number;
  laterCount: number;
  isLoaded: boolean;
  onSearch: () => void;
}

export function InboxHeader({ itemCount, laterCount, isLoaded, onSearch }: InboxHeaderProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const emptyGreeting = t(isLoaded ? 'allClear' : 'notLoaded');
  const clarifyProps = {
    icon: 'wand-sparkles',
    label: t('clarify.title'),
    onPress: () => navigation.navigate('Clarify'),
  } as const;

  return (
    <>
      <ScreenHeader
        title={t('common:tabs.inbox')}
        greeting={itemCount > 0 ? t('itemCount', { count: itemCount }) : emptyGreeting}
        actions={
          <>
            <IconButton icon="history" label={t('history')} onPress={() => setIsMenuOpen(true)} />
            {itemCount + laterCount > 0 && (
              <IconButton icon="search" label={t('search.label')} onPress={onSearch} />
            )}
            {itemCount > 0 &&
              (scaledWidth < MIN_WIDTH_FOR_LABEL ? (
                <IconButton variant="primary" {...clarifyProps} />
              ) : (
                <Button
                  size="medium"
                  {...clarifyProps}
                  icon={scaledWidth < MIN_WIDTH_FOR_ICON_AND_LABEL ? undefined : clarifyProps.icon}
                />
              ))}
          </>
        }
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            icon: 'clock',
            label: t('later.title'),
            description:
              laterCount > 0 ? t('later.count', { count: laterCount }) : t('later.emptyTitle'),
            onPress: () => navigation.navigate('Later'),
          },
          {
            icon: 'history',
            label: t('recent.title'),
            description: t('recent.description'),
            onPress: () => navigation.navigate('RecentlyClarified'),
          },
        ]}
      />
    </>
  );
}
