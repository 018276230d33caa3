import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button/Button';
import { CheckboxIndicator } from '../Checkbox/CheckboxIndicator';
import { ListRow, type ListRowProps } from '../ListRow/ListRow';
import { Sheet, type SheetStateProps } from '../Sheet/Sheet';

export interface Option<Value> extends Pick<ListRowProps, 'icon' | 'tone' | 'startAccessory'> {
  value: Value;
  label: string;
  description?: string;
  /** Grey text at the end, such as a count. */
  detail?: string;
}

interface SingleChoiceProps<Value> {
  isMultiple?: false;
  value: Value;
  onSelect: (value: Value) => void;
}

interface MultipleChoiceProps<Value> {
  isMultiple: true;
  values: readonly Value[];
  /** Called on every toggle. */
  onChange: (values: Value[]) => void;
  /** Called by the Done button. Default: `onClose`. */
  onDone?: () => void;
}

export type OptionSheetProps<Value> = SheetStateProps & {
  title: string;
  options: readonly Option<Value>[];
  /** Content under the options, such as a button that adds one. */
  children?: ReactNode;
} & (SingleChoiceProps<Value> | MultipleChoiceProps<Value>);

/** A list of choices. A single choice calls `onClose`, then `onSelect`; `isMultiple` stays open. */
export function OptionSheet<Value extends string | number | null>(props: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const { isOpen, onClose, title, options, isMultiple, children } = props;
  const selectedValues = props.isMultiple ? props.values : [props.value];

  function selectValue(value: Value) {
    if (!props.isMultiple) {
      onClose();
      props.onSelect(value);
    } else if (selectedValues.includes(value)) {
      props.onChange(selectedValues.filter((selectedValue) => selectedValue !== value));
    } else {
      props.onChange([...selectedValues, value]);
    }
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View role={isMultiple ? 'group' : 'radiogroup'}>
        {options.map(({ value, label, description, detail, ...rowProps }) => {
          const isChecked = selectedValues.includes(value);
          return (
            <ListRow
              key={String(value)}
              {...rowProps}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isChecked}
              title={label}
              subtitle={description}
              value={detail}
              hasChevron={false}
              endAccessory={
                <CheckboxIndicator isChecked={isChecked} shape={isMultiple ? 'square' : 'round'} />
              }
              onPress={() => selectValue(value)}
            />
          );
        })}
      </View>
      {children}
      {props.isMultiple && <Button label={t('actions.done')} onPress={props.onDone ?? onClose} />}
    </Sheet>
  );
}
