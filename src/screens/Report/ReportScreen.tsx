import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { Screen } from '../../components/Screen/Screen';
import { ScreenFooter } from '../../components/ScreenFooter/ScreenFooter';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { Sheet } from '../../components/Sheet/Sheet';
import { Text } from '../../components/Text/Text';
import type { ReportSource } from '../../domain/records';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING, useStyles } from '../../theme';
import { ActionRow } from './ActionRow';
import { DelegatedRow } from './DelegatedRow';
import { createStyles } from './Report.styles';
import { SourceGroupRow } from './SourceGroupRow';
import { SourceRow } from './SourceRow';
import { useReportActions } from './useReportActions';

export function ReportScreen({ navigation, route }: RootScreenProps<'Report'>) {
  const { report } = route.params;
  const { t } = useTranslation('reports');
  const { formatDateTime } = useFormatters();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isSaved, saveAndClose, deleteAndClose } = useReportActions(report);
  const [openLine, setOpenLine] = useState<{ title: string; sourceIds: string[] } | null>(null);

  const getSources = (ids: string[]) => report.sources.filter(({ id }) => ids.includes(id));

  function openSource({ id, taskId, comment }: ReportSource) {
    setOpenLine(null);
    navigation.navigate('TaskDetail', { taskId, commentId: comment ? id : undefined });
  }

  return (
    <Screen>
      <NavigationHeader
        title={t('report.title')}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon="trash-2"
            label={t('report.delete')}
            onPress={() => void deleteAndClose()}
          />
        }
      />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.lg + (isSaved ? insets.bottom : 0) },
        ]}
      >
        <SectionHeader size="large" title={t('report.nextActions')} />
        <ListGroup style={styles.section}>
          {report.nextActions.length === 0 && (
            <ListRow icon="check" title={t('report.noActions')} />
          )}
          {report.nextActions.map((action, index) => (
            <ActionRow
              key={index}
              action={action}
              rank={index + 1}
              onPress={() => setOpenLine({ title: action.text, sourceIds: action.sourceIds })}
            />
          ))}
        </ListGroup>

        <SectionHeader size="large" title={t('report.delegated')} />
        <ListGroup style={styles.section}>
          {report.delegated.length === 0 && (
            <ListRow icon="users" tone="info" title={t('report.noDelegated')} />
          )}
          {report.delegated.map((task) => (
            <DelegatedRow
              key={task.taskId}
              task={task}
              latestComment={report.sources.find(({ id }) => id === task.latestCommentId)?.comment}
              onPress={() => setOpenLine(task)}
            />
          ))}
        </ListGroup>

        <SectionHeader size="large" title={t('report.sources')} />
        <ListGroup style={styles.section}>
          {report.groups.map(({ label, sourceIds }, index) => (
            <SourceGroupRow
              key={index}
              label={label}
              sources={getSources(sourceIds)}
              onOpenSource={openSource}
            />
          ))}
        </ListGroup>
        <Text variant="caption" color="textMuted" align="center">
          {formatDateTime(report.createdAt)}
          {'\n'}
          {t(`report.summarizer.${report.summarizer}`)}
        </Text>
      </ScrollView>
      {!isSaved && (
        <ScreenFooter>
          <Button label={t('report.save')} onPress={() => void saveAndClose()} />
        </ScreenFooter>
      )}

      {openLine && (
        <Sheet isOpen title={openLine.title} onClose={() => setOpenLine(null)}>
          <SectionHeader title={t('report.sources')} />
          <View>
            {getSources(openLine.sourceIds).map((source) => (
              <SourceRow key={source.id} source={source} onOpen={openSource} />
            ))}
          </View>
        </Sheet>
      )}
    </Screen>
  );
}
