import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from '../../components/TextInput/TextInput';
import { Touchable } from '../../components/Touchable/Touchable';
import { UserText } from '../../components/UserText/UserText';
import { findLinks } from '../../domain/capture/findLinks';
import { summarizeDetails } from '../../domain/inbox/summarizeCapture';
import { useStyles } from '../../theme';
import { createStyles } from './ClarifyScreen.styles';

/** Extends one line of text to a 44 pt target. */
const HIT_SLOP = 12;

interface DetailsFieldProps {
  details: string;
  /** The links that the card shows as tags. They are spelled out only during editing. */
  links: readonly string[];
  onChange: (details: string) => void;
}

export function DetailsField({ details, links, onChange }: DetailsFieldProps) {
  const { t } = useTranslation('inbox');
  const styles = useStyles(createStyles);
  const [isEditing, setIsEditing] = useState(false);

  if (!isEditing && findLinks(details).some(({ url }) => links.includes(url))) {
    return (
      <Touchable
        accessibilityHint={t('clarify.editDetails')}
        feedback="dim"
        hitSlop={HIT_SLOP}
        onPress={() => setIsEditing(true)}
      >
        <UserText color="textMuted" align="natural">
          {summarizeDetails(details, links) || t('clarify.detailsPlaceholder')}
        </UserText>
      </Touchable>
    );
  }
  return (
    <TextInput
      aria-label={t('clarify.detailsLabel')}
      variant="body"
      multiline
      scrollEnabled={false}
      autoFocus={isEditing}
      placeholder={t('clarify.detailsPlaceholder')}
      value={details}
      onChangeText={onChange}
      onFocus={() => setIsEditing(true)}
      onBlur={() => setIsEditing(false)}
      style={styles.details}
    />
  );
}
