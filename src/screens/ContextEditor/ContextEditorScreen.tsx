import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { Screen } from '../../components/Screen/Screen';
import { useRecord } from '../../hooks/useRecord';
import type { RootScreenProps } from '../../navigation/routes';
import { ContextEditor } from './ContextEditor';
import { styles } from './ContextEditor.styles';

export function ContextEditorScreen({ navigation, route }: RootScreenProps<'ContextEditor'>) {
  const { t } = useTranslation('contexts');
  const { contextId, newPlaceId } = route.params;
  const context = useRecord('context', contextId);
  // Changes are computed against the context as opened, so untouched fields keep concurrent edits.
  const [initialContext] = useState(context);
  const [isDeleting, setIsDeleting] = useState(false);

  if (contextId && !context && !isDeleting) {
    return (
      <Screen>
        <NavigationHeader onBack={navigation.goBack} />
        <EmptyState
          icon="at-sign"
          message={t('editor.gone')}
          action={{
            variant: 'tint',
            label: t('editor.backToContexts'),
            onPress: navigation.goBack,
          }}
          style={styles.emptyState}
        />
      </Screen>
    );
  }
  return (
    <ContextEditor
      initialContext={initialContext}
      newPlaceId={newPlaceId}
      onDeleteStart={() => setIsDeleting(true)}
    />
  );
}
