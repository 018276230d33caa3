import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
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

/** Chooses any number of the user's contexts, and creates manual ones. */
export function ContextSheet({ contextIds, onChange, ...sheetProps }: ContextSheetProps) {
  const { t } = useTranslation('capture');
  const dispatch = useAppDispatch();
  const contexts = useAppSelector(selectContexts);

  async function addContext(name: string) {
    const contextId = await dispatch(submitContextName(name));
    if (contextId && !contextIds.includes(contextId)) {
      onChange([...contextIds, contextId]);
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
    >
      {contexts.length === 0 && <Text color="textMuted">{t('contextSheet.empty')}</Text>}
      <NewContextField onSubmit={(name) => void addContext(name)} />
    </OptionSheet>
  );
}
