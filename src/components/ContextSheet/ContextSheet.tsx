import { useTranslation } from 'react-i18next';
import { isBlank } from '../../domain/capture/textRanges';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { contextNameDraft } from '../../redux/localValues/captureDrafts';
import { selectContexts } from '../../redux/selectors/contexts';
import { submitContextName } from '../../redux/thunks/contextNames';
import { OptionSheet } from '../OptionSheet/OptionSheet';
import type { SheetStateProps } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { CONTEXT_ICONS } from './contextIcons';
import { NewContextField } from './NewContextField';

export interface ContextSheetProps extends SheetStateProps {
  contextIds: readonly string[];
  /** Called on every toggle, and with the new context selected after one is created. */
  onChange: (contextIds: string[]) => void;
}

/** Chooses any number of the user's contexts, and creates manual ones. Done adds a typed name. */
export function ContextSheet({ contextIds, onChange, ...sheetProps }: ContextSheetProps) {
  const { t } = useTranslation('capture');
  const store = useAppStore();
  const contexts = useAppSelector(selectContexts);

  /** Resolves with false if `name` is invalid or storage failed. */
  async function addContext(name: string): Promise<boolean> {
    const contextId = await store.dispatch(submitContextName(name));
    if (contextId && !contextIds.includes(contextId)) {
      onChange([...contextIds, contextId]);
    }
    return contextId !== null;
  }

  async function submitAndClose() {
    const { text } = contextNameDraft.selectValue(store.getState());
    if (isBlank(text) || (await addContext(text))) {
      sheetProps.onClose();
    }
  }

  return (
    <OptionSheet
      {...sheetProps}
      isMultiple
      title={t('contextSheet.title')}
      options={contexts.map(({ id, name, type }) => ({
        value: id,
        label: name,
        icon: CONTEXT_ICONS[type],
      }))}
      values={contextIds}
      onChange={onChange}
      onDone={submitAndClose}
    >
      {contexts.length === 0 && <Text color="textMuted">{t('contextSheet.empty')}</Text>}
      <NewContextField onSubmit={(name) => void addContext(name)} />
    </OptionSheet>
  );
}
