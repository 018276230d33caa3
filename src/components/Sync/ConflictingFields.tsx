import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecord } from '../../hooks/useRecord';
import type { Edit } from '../../sync/mutation';
import { useStyles } from '../../theme';
import { Text } from '../Text/Text';
import { NoticeValue } from './NoticeValue';
import { createStyles } from './Sync.styles';
import { useDescribeFields, type EditableFields } from './useDescribeFields';

/** Shows each field that "Use mine" would change, with the user's value and the current one. */
export function ConflictingFields({ edit }: { edit: Edit }) {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const describeFields = useDescribeFields();
  const ownFields: EditableFields = edit.fields;
  const currentFields: EditableFields = useRecord(edit.type, edit.id) ?? {};
  const ownValues = describeFields(ownFields);
  const currentValues = describeFields(currentFields);
  const fieldNames = (Object.keys(ownValues) as (keyof typeof ownValues)[]).filter(
    (name) => ownValues[name] !== undefined && ownFields[name] !== currentFields[name],
  );
  // A move to another goal also sets `sortIndex`.
  const isReorder = ownFields.sortIndex !== undefined && ownFields.goalId === undefined;

  return (
    <>
      {fieldNames.map((name) => (
        <View key={name} style={styles.comparison}>
          <Text variant="label" color="textMuted">
            {t(`comparison.fields.${name}`)}
          </Text>
          <NoticeValue label={t('comparison.own')} text={ownValues[name]} isHighlighted />
          <NoticeValue label={t('comparison.current')} text={currentValues[name]} />
        </View>
      ))}
      {isReorder && (
        <NoticeValue label={t('comparison.fields.sortIndex')} text={t('comparison.reordered')} />
      )}
    </>
  );
}
