import { addEmailBreakPoints } from '../../domain/text/addEmailBreakPoints';
import { Avatar } from '../Avatar/Avatar';
import { ListRow, type ListRowProps } from '../ListRow/ListRow';

export interface PersonRowProps extends Omit<ListRowProps, 'title' | 'startAccessory'> {
  name: string;
}

export function PersonRow({ name, subtitle, ...props }: PersonRowProps) {
  return (
    <ListRow
      hasChevron={false}
      {...props}
      title={addEmailBreakPoints(name)}
      subtitle={subtitle && subtitle !== name ? addEmailBreakPoints(subtitle) : undefined}
      startAccessory={<Avatar name={name} />}
    />
  );
}
