import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Checkbox } from '../../components/Checkbox/Checkbox';
import { ListGroup, type ListGroupProps } from '../../components/ListGroup/ListGroup';
import { Tag } from '../../components/Tag/Tag';
import { UserText } from '../../components/UserText/UserText';
import type { Comment } from '../../domain/records';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getAuthorName } from '../../i18n/describeNotification';
import { useLanguage } from '../../i18n/useLanguage';
import { useStyles } from '../../theme';
import { createStyles } from './ShareReview.styles';

const INITIAL_ROW_COUNT = 6;
const PAGE_ROW_COUNT = 30;

interface CommentChoicesProps {
  comments: Comment[];
  checkedIds: string[];
  /** Private comments that an earlier review, still in the outbox, will share. */
  pendingIds: string[];
  onChange: (checkedIds: string[]) => void;
}

/** The private comments, which can be checked, and then those that every member sees anyway. */
export function CommentChoices({
  comments,
  checkedIds,
  pendingIds,
  onChange,
}: CommentChoicesProps) {
  const { t } = useTranslation('sharing');
  const styles = useStyles(createStyles);
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const isShared = ({ id, visibility }: Comment) =>
    visibility === 'shared' || pendingIds.includes(id);

  function renderPrivateComment({ id, body }: Comment) {
    const isChecked = checkedIds.includes(id);
    return (
      <Checkbox
        key={id}
        shape="square"
        label={body}
        isChecked={isChecked}
        onChange={() =>
          onChange(
            isChecked ? checkedIds.filter((checkedId) => checkedId !== id) : [...checkedIds, id],
          )
        }
        style={styles.comment}
      >
        <View style={isLargeText ? styles.commentStack : styles.commentLine}>
          {/* A checked comment shows in full, so that nothing is shared unread. */}
          <UserText numberOfLines={isChecked ? undefined : 3} style={styles.commentBody}>
            {body}
          </UserText>
          {!isChecked && (
            <Tag
              tone="warning"
              icon="lock"
              label={t('comments.onlyYou')}
              style={isLargeText && styles.stackedTag}
            />
          )}
        </View>
      </Checkbox>
    );
  }

  function renderSharedComment({ id, authorName, body }: Comment) {
    return (
      <View key={id} style={styles.sharedComment}>
        <UserText variant="label" color="textMuted">
          {getAuthorName({ authorName }, language)}
        </UserText>
        <UserText numberOfLines={3}>{body}</UserText>
      </View>
    );
  }

  return (
    <>
      <CommentGroup
        title={t('comments.title')}
        comments={comments.filter((comment) => !isShared(comment))}
        renderComment={renderPrivateComment}
      />
      <CommentGroup
        title={t('comments.sharedTitle')}
        comments={comments.filter(isShared)}
        renderComment={renderSharedComment}
      />
    </>
  );
}

interface CommentGroupProps extends Pick<ListGroupProps, 'title'> {
  comments: Comment[];
  renderComment: (comment: Comment) => ReactElement;
}

function CommentGroup({ title, comments, renderComment }: CommentGroupProps) {
  const { t } = useTranslation('sharing');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    comments.length > 0 && (
      <ListGroup title={title}>
        {comments.slice(0, rowCount).map(renderComment)}
        {comments.length > rowCount && (
          <Button
            variant="text"
            size="medium"
            label={t('comments.showEarlier')}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </ListGroup>
    )
  );
}
