import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Card } from '../../components/Card/Card';
import { LinkTag } from '../../components/InboxItemSummary/LinkTag';
import { LengthCounter } from '../../components/LengthCounter/LengthCounter';
import { Text } from '../../components/Text/Text';
import { TextInput, type TextInputProps } from '../../components/TextInput/TextInput';
import { WrapRow } from '../../components/WrapRow/WrapRow';
import { findLinks } from '../../domain/capture/findLinks';
import type { ItemFields } from '../../domain/clarify/itemFields';
import { getItemCapture } from '../../domain/inbox/inboxItem';
import { TEXT_LIMITS } from '../../domain/limits';
import type { InboxItem } from '../../domain/records';
import { useFormatters } from '../../i18n';
import { useStyles, useTheme } from '../../theme';
import { createStyles } from './ClarifyScreen.styles';

const ENTERING_ANIMATION = FadeInDown.duration(200);
const MAX_HEADING_LENGTH = 60;

interface ItemCardProps {
  item: InboxItem;
  fields: ItemFields;
  /** The item's text and tokens with `fields` applied. */
  drafted: Pick<InboxItem, 'text' | 'tokens'>;
  hasNextItem: boolean;
  onChange: (changes: Partial<ItemFields>) => void;
}

/** The item's editable title and details, and its links. */
export function ItemCard({ item, fields, drafted, hasNextItem, onChange }: ItemCardProps) {
  const { t } = useTranslation('inbox');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  const storedTitle = getItemCapture(item).title;
  const { links } = getItemCapture(drafted);
  // The stored title decides, so that the font does not change while it is edited.
  const isTitleLong = storedTitle.length > MAX_HEADING_LENGTH || findLinks(storedTitle).length > 0;
  return (
    <View style={styles.stack}>
      {hasNextItem && <View style={styles.nextCard} />}
      <Animated.View entering={ENTERING_ANIMATION}>
        <Card style={styles.card}>
          <Text variant="caption" color="textMuted">
            {t('capturedAt', { dateTime: formatDateTime(item.capturedAt) })}
          </Text>
          <GrowingInput
            aria-label={t('clarify.titleLabel')}
            variant={isTitleLong ? 'subtitle' : 'heading'}
            placeholder={storedTitle}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            value={fields.title}
            onChangeText={(title) => onChange({ title })}
          />
          <GrowingInput
            aria-label={t('clarify.detailsLabel')}
            variant="body"
            placeholder={t('clarify.detailsPlaceholder')}
            value={fields.details}
            onChangeText={(details) => onChange({ details })}
            style={{ color: colors.textMuted }}
          />
          <LengthCounter text={drafted.text} limit={TEXT_LIMITS.inboxItemText} />
          {links.length > 0 && (
            <WrapRow style={styles.links}>
              {links.map((url) => (
                <LinkTag key={url} url={url} />
              ))}
            </WrapRow>
          )}
        </Card>
      </Animated.View>
    </View>
  );
}

/** A multi-line input that is as tall as its text, so that only the form scrolls. */
function GrowingInput(props: TextInputProps) {
  return <TextInput multiline scrollEnabled={false} {...props} />;
}
