import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { sheetClosed } from '../../redux/slices/shellSlice';
import { Sheet } from '../Sheet/Sheet';
import { Tag } from '../Tag/Tag';
import { CapturePanel } from './CapturePanel';
import { TitleInput } from './TitleInput';
import { useCaptureEditor } from './useCaptureEditor';

/** Captures from any screen, and stays open for the next item. Closing it keeps the draft. */
export function CaptureSheet() {
  const isOpen = useAppSelector((state) => state.shell.openSheet === 'capture');
  return isOpen ? <OpenCaptureSheet /> : null;
}

function OpenCaptureSheet() {
  const { t } = useTranslation('capture');
  const dispatch = useAppDispatch();
  const [addedCount, setAddedCount] = useState(0);

  function closeSheet() {
    Keyboard.dismiss();
    dispatch(sheetClosed());
  }

  return (
    <Sheet
      isOpen
      onClose={closeSheet}
      title={t('title')}
      headerAccessory={
        addedCount > 0 && (
          <Tag icon="check" tone="tint" label={t('addedCount', { count: addedCount })} />
        )
      }
    >
      <SheetEditor onAdded={(itemCount) => setAddedCount((count) => count + itemCount)} />
    </Sheet>
  );
}

function SheetEditor({ onAdded }: { onAdded: (itemCount: number) => void }) {
  const { t } = useTranslation('capture');
  const editor = useCaptureEditor(null, { onAdded });
  return (
    <View>
      <TitleInput editor={editor} label={t('placeholder')} textStyle="sheetTitle" autoFocus />
      <CapturePanel editor={editor} />
    </View>
  );
}
