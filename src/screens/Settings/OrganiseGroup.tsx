import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../i18n';
import { selectSavedReports } from '../../redux/localValues/savedReports';
import { selectRecords } from '../../redux/selectors/records';

export function OrganiseGroup() {
  const { t } = useTranslation(['settings', 'contexts', 'places', 'reports']);
  const { navigate } = useNavigation();
  const { formatNumber } = useFormatters();
  const contextCount = useAppSelector((state) => selectRecords(state, 'context').length);
  const placeCount = useAppSelector((state) => selectRecords(state, 'place').length);
  const reportCount = useAppSelector((state) => selectSavedReports(state).length);
  const formatCount = (count: number) => (count > 0 ? formatNumber(count) : undefined);
  return (
    <ListGroup title={t('groups.organise')}>
      <ListRow
        icon="crosshair"
        title={t('contexts:title')}
        value={formatCount(contextCount)}
        onPress={() => navigate('Contexts')}
      />
      <ListRow
        icon="map"
        title={t('places:title')}
        value={formatCount(placeCount)}
        onPress={() => navigate('Places')}
      />
      <ListRow
        icon="file-text"
        title={t('reports:list.title')}
        value={formatCount(reportCount)}
        onPress={() => navigate('Reports')}
      />
    </ListGroup>
  );
}
