import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { FormSheet } from '../../components/FormSheet/FormSheet';
import { CaptureTags } from '../../components/InboxItemSummary/CaptureTags';
import { TextField } from '../../components/TextField/TextField';
import { reparseCapture } from '../../domain/capture/reparseCapture';
import { TEXT_LIMITS } from '../../domain/limits';
import type { InboxItem } from '../../domain/records';
import { isValidText } from '../../domain/text/isValidText';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { itemFieldDrafts } from '../../redux/localValues/itemDrafts';
import { buildUpdateInboxItemMutation } from '../../redux/mutations/inboxItems';
import { selectContexts } from '../../redux/selectors/contexts';
import { selectActiveGoals } from '../../redux/selectors/goals';
import { enqueueMutations } from '../../redux/thunks/outbox';

interface EditItemSheetProps {
  item: InboxItem;
  onClose: () => void;
}

/** Edits the item's text as it was typed, and recognises new parts in it. */
export function EditItemSheet({ item, onClose }: EditItemSheetProps) {
  const { t } = useTranslation('inbox');
  return (
    <FormSheet isOpen title={t('edit.title')} onClose={onClose}>
      {(onDirtyChange) => (
        <EditItemForm item={item} onDirtyChange={onDirtyChange} onClose={onClose} />
      )}
    </FormSheet>
  );
}

interface EditItemFormProps extends EditItemSheetProps {
  onDirtyChange: (isDirty: boolean) => void;
}

function EditItemForm({ item, onDirtyChange, onClose }: EditItemFormProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const dispatch = useAppDispatch();
  const { localization } = useServices();
  const [text, setText] = useState(item.text);
  const capture = reparseCapture(item.text, item.tokens, text, {
    referenceDate: useToday(),
    regionCode: localization.getRegionCode(),
    goals: useAppSelector(selectActiveGoals),
    contexts: useAppSelector(selectContexts),
  });

  async function saveText() {
    const mutation = buildUpdateInboxItemMutation(item, { text, tokens: capture.tokens });
    if (text === item.text) {
      onClose();
    } else if (await dispatch(enqueueMutations([mutation]))) {
      // A draft that the clarify form left behind would overwrite this edit on filing.
      void dispatch(itemFieldDrafts.getEntry(item.id).saveValue(null));
      onClose();
    }
  }

  return (
    <>
      <TextField
        autoFocus
        multiline
        label={t('edit.label')}
        limit={TEXT_LIMITS.inboxItemText}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          onDirtyChange(newText !== item.text);
        }}
      />
      <CaptureTags capture={capture} />
      <Button
        label={t('common:actions.save')}
        isDisabled={!isValidText(text, TEXT_LIMITS.inboxItemText)}
        onPress={saveText}
      />
    </>
  );
}
