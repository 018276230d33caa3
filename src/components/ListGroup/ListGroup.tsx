import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../theme';
import { Card } from '../Card/Card';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { Text } from '../Text/Text';
import { createStyles } from './ListGroup.styles';

export interface ListGroupProps {
  /** The label above the card. */
  title?: string;
  /** An explanation under the card. */
  footer?: string;
  /** `ListRow` elements. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card of rows with separators between them, as in Settings. */
export function ListGroup({ title, footer, children, style }: ListGroupProps) {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, style]}>
      {title !== undefined && <SectionHeader title={title} />}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption" color="textMuted">
          {footer}
        </Text>
      )}
    </View>
  );
}
