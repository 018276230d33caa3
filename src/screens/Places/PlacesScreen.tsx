import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardSheet } from '../../components/DiscardSheet/DiscardSheet';
import { useDiscardGuard } from '../../components/DiscardSheet/useDiscardGuard';
import { IconButton } from '../../components/IconButton/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { Screen } from '../../components/Screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import type { Place } from '../../domain/records';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { selectPlaces } from '../../redux/selectors/places';
import { useStyles } from '../../theme';
import { MapPane } from './MapPane';
import { PlaceForm } from './PlaceForm';
import { PlaceList } from './PlaceList';
import { createStyles } from './Places.styles';
import { usePlaceDraft, type PlaceDraft } from './usePlaceDraft';
import { usePlaceWrites } from './usePlaceWrites';

const VIEWS = ['map', 'list'] as const;

export function PlacesScreen({ navigation, route }: RootScreenProps<'Places'>) {
  const { t } = useTranslation('places');
  const styles = useStyles(createStyles);
  const isForContextEditor = route.params?.isForContextEditor ?? false;
  const hasMap = useServices().map.MapView !== null;
  const places = useAppSelector(selectPlaces);
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    hasMap || isForContextEditor ? 'map' : 'list',
  );
  const [addressQuery, setAddressQuery] = useState('');
  const editor = usePlaceDraft(places);
  const { draft } = editor;
  const { saveDraft, removePlace } = usePlaceWrites(isForContextEditor);
  const { confirmDiscard, allowLeaving, sheetProps } = useDiscardGuard(editor.hasChanges);
  const cancelDraft = () => confirmDiscard(editor.closeDraft);
  useBackButton(draft ? cancelDraft : undefined);

  function openPlace(place: Place) {
    setAddressQuery('');
    editor.openPlace(place);
  }

  async function submitDraft(submittedDraft: PlaceDraft) {
    const placeId = await saveDraft(submittedDraft);
    if (placeId && isForContextEditor) {
      allowLeaving();
      navigation.popTo('ContextEditor', { newPlaceId: placeId }, { merge: true });
    } else if (placeId) {
      editor.closeDraft();
    }
  }

  async function deleteOpenPlace(place: Place) {
    if (await removePlace(place)) {
      editor.closeDraft();
    }
  }

  const initialPlace = draft?.initialPlace;
  return (
    <Screen avoidsKeyboard>
      {draft ? (
        <NavigationHeader
          title={t(initialPlace ? 'form.editTitle' : 'form.newTitle')}
          onClose={cancelDraft}
          actions={
            initialPlace && (
              <IconButton
                icon="trash-2"
                label={t('form.delete')}
                onPress={() => void deleteOpenPlace(initialPlace)}
              />
            )
          }
        />
      ) : (
        <>
          <NavigationHeader title={t('title')} onBack={navigation.goBack} />
          <SegmentedControl
            label={t('views.label')}
            options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
            value={view}
            onChange={setView}
            style={styles.views}
          />
        </>
      )}
      {view === 'list' && !draft ? (
        <PlaceList places={places} onOpen={openPlace} onAdd={() => setView('map')} />
      ) : (
        <MapPane
          places={places}
          draft={draft}
          visibleArea={editor.visibleArea}
          onPlacePress={(place) => confirmDiscard(() => openPlace(place))}
          onPinDrop={editor.dropPin}
          query={addressQuery}
          onChangeQuery={setAddressQuery}
        />
      )}
      {/* The form is hidden during a search, whose results need its space. */}
      {draft && addressQuery === '' && (
        <PlaceForm
          key={initialPlace?.id}
          fields={draft.fields}
          onChange={editor.updateFields}
          onRadiusCommit={editor.zoomToRadius}
          onSubmit={(fields) => submitDraft({ ...draft, fields })}
        />
      )}
      <DiscardSheet {...sheetProps} />
    </Screen>
  );
}
