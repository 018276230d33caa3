import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { InlineCaptureField } from './InlineCaptureField';
import { useCaptureEditor } from './useCaptureEditor';

/**
 * The Inbox's field, which shares its draft with the capture sheet. A list that contains it needs
 * `keyboardShouldPersistTaps="handled"`.
 */
export function QuickAddField({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('capture');
  const editor = useCaptureEditor(null);
  return <InlineCaptureField editor={editor} label={t('placeholder')} style={style} />;
}
