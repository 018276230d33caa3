import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { quickAddFocused } from '../../redux/slices/shellSlice';
import { useTopSheetId } from '../Sheet/SheetProvider';
import { CaptureFieldPlaceholder, InlineCaptureField } from './InlineCaptureField';
import { useCaptureEditor } from './useCaptureEditor';

const FOCUS_RETRY_INTERVAL_MS = 80;

interface QuickAddFieldProps {
  onAdded: () => void;
}

/**
 * The Inbox's field, which shares its draft with the capture sheet and takes the focus after
 * Command-N. A list that contains it needs `keyboardShouldPersistTaps="handled"`.
 */
export function QuickAddField(props: QuickAddFieldProps) {
  const { t } = useTranslation('capture');
  // Under the sheet, a second editor would repeat each keystroke and push the list down.
  const isSheetOpen = useAppSelector((state) => state.shell.openSheet === 'capture');
  return isSheetOpen ? (
    <CaptureFieldPlaceholder label={t('placeholder')} />
  ) : (
    <QuickAddEditor {...props} />
  );
}

function QuickAddEditor({ onAdded }: QuickAddFieldProps) {
  const { t } = useTranslation('capture');
  const dispatch = useAppDispatch();
  const isRequested = useAppSelector((state) => state.shell.isQuickAddRequested);
  const isScreenFocused = useIsFocused();
  const isVisible = useTopSheetId() === null && isScreenFocused;
  const editor = useCaptureEditor(null, { isVisible, onAdded });
  const { titleRef } = editor;

  useEffect(() => {
    if (!isRequested || !isVisible) {
      return;
    }
    // A view ignores `focus` until its screen is attached. React Native still marks it focused,
    // and ignores every later call until `blur`.
    const timer = setInterval(() => {
      titleRef.current?.blur();
      titleRef.current?.focus();
    }, FOCUS_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRequested, isVisible, titleRef]);

  return (
    <InlineCaptureField
      editor={editor}
      label={t('placeholder')}
      onFocus={() => dispatch(quickAddFocused())}
    />
  );
}
