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
      title={allowBreakBeforeDomain(name)}
      subtitle={subtitle && subtitle !== name ? allowBreakBeforeDomain(subtitle) : undefined}
      startAccessory={<Avatar name={name} />}
    />
  );
}

/** A zero-width space lets a long address wrap before its `@` instead of inside a word. */
function allowBreakBeforeDomain(text: string): string {
  return text.replace('@', '\u200B@');
}
