import { useEffect, useRef, useState } from 'react';
import type { TimelineListRef } from './Timeline/TimelineList';

/** Returns the timeline's ref, and a function that scrolls it to a comment that was just sent. */
export function useScrollToSentComment() {
  const listRef = useRef<TimelineListRef>(null);
  const [sentCommentId, setSentCommentId] = useState<string | null>(null);

  // An effect runs after the render that adds the comment to the list, unlike the send handler.
  useEffect(() => {
    if (sentCommentId !== null) {
      // Measuring new rows would interrupt an animated scroll.
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [sentCommentId]);

  return { listRef, scrollToSentComment: setSentCommentId };
}
