import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Card } from '../../components/Card/Card';
import { LinkTag } from '../../components/InboxItemSummary/LinkTag';
import { LengthCounter } from '../../components/LengthCounter/LengthCounter';
import { Text } from '../../components/Text/Text';
import { TextInput } from '../../components/TextInput/TextInput';
import { WrapRow } from '../../components/WrapRow/WrapRow';
import { findLinks } from '../../domain/capture/findLinks';
import type { ItemFields } from '../../domain/clarify/itemFields';
import { getItemCapture, type CapturedText } from '../../domain/inbox/inboxItem';
import { TEXT_LIMITS } from '../../domain/limits';
import type { InboxItem } from '../../domain/records';
import { useFormatters } from '../../i18n';
import { useStyles } from '../../theme';
import { createStyles } from './ClarifyScreen.styles';
import { DetailsField } from './DetailsField';

const ENTERING_ANIMATION = FadeInDown.duration(200);
const MAX_HEADING_LENGTH = 60;

interface ItemCardProps {
  item: InboxItem;
  fields: ItemFields;
  /** The item's text and tokens with `fields` applied. */
  drafted: CapturedText;
  hasNextItem: boolean;
  onChange: (changes: Partial<ItemFields>) => void;
}

/** The item's editable title and details, and its links. The inputs grow; the form scrolls. */
export function ItemCard({ item, fields, drafted, hasNextItem, onChange }: ItemCardProps) {
  const { t } = useTranslation('inbox');
  const styles = useStyles(createStyles);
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
          <TextInput
            aria-label={t('clarify.titleLabel')}
            variant={isTitleLong ? 'subtitle' : 'heading'}
            multiline
            scrollEnabled={false}
            placeholder={storedTitle}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            value={fields.title}
            onChangeText={(title) => onChange({ title })}
          />
          <DetailsField
            details={fields.details}
            links={links}
            onChange={(details) => onChange({ details })}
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
