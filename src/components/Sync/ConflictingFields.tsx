import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecord } from '../../hooks/useRecord';
import type { Edit } from '../../sync/mutation';
import { useStyles } from '../../theme';
import { Text } from '../Text/Text';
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
        <View key={name} style={styles.noticeText}>
          <Text variant="label" color="textMuted">
            {t(`comparison.fields.${name}`)}
          </Text>
          <Text numberOfLines={6}>{t('comparison.own', { value: ownValues[name] })}</Text>
          {currentValues[name] !== undefined && (
            <Text color="textMuted" numberOfLines={6}>
              {t('comparison.current', { value: currentValues[name] })}
            </Text>
          )}
        </View>
      ))}
      {isReorder && (
        <View style={styles.noticeText}>
          <Text variant="label" color="textMuted">
            {t('comparison.fields.sortIndex')}
          </Text>
          <Text>{t('comparison.reordered')}</Text>
        </View>
      )}
    </>
  );
}
