import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text/Text';
import type { ShareSummary } from '../../domain/sharing/summarizeShare';
import { useFormatNames } from '../../hooks/useFormatNames';

interface SummaryTextProps {
  title: string;
  summary: ShareSummary;
  getName: (email: string) => string;
}

interface Sentence {
  text: string;
  /** The part of `text` that is set in bold. */
  names?: string;
}

/** Says in plain sentences what Confirm will do. */
export function SummaryText({ title, summary, getName }: SummaryTextProps) {
  const { t } = useTranslation('sharing');
  const formatNames = useFormatNames();
  const { delegateEmails, readerEmails, removedEmails } = summary;
  const { visibleCommentCount, privateCommentCount } = summary;
  const isShared = delegateEmails.length + readerEmails.length > 0;

  function describePeople(
    key: 'delegate' | 'readers' | 'onlyReaders' | 'removed',
    emails: string[],
  ) {
    const names = formatNames(emails.map(getName));
    const count = emails.length;
    return count > 0 && { names, text: t(`summary.${key}`, { names, title, count }) };
  }

  const sentences: (Sentence | false)[] = [
    describePeople('delegate', delegateEmails),
    describePeople(delegateEmails.length > 0 ? 'readers' : 'onlyReaders', readerEmails),
    isShared &&
      visibleCommentCount > 0 && { text: t('summary.visible', { count: visibleCommentCount }) },
    isShared &&
      privateCommentCount > 0 && { text: t('summary.private', { count: privateCommentCount }) },
    describePeople('removed', removedEmails),
    !isShared && { text: t('summary.nobody', { title }) },
  ];

  return (
    <Text color="onTint" aria-live="polite">
      {sentences
        .filter((sentence) => sentence !== false)
        .map((sentence, index) => (
          <Fragment key={index}>
            {index > 0 && ' '}
            <SentenceText {...sentence} />
          </Fragment>
        ))}
    </Text>
  );
}

function SentenceText({ text, names }: Sentence) {
  if (!names) {
    return text;
  }
  const start = text.indexOf(names);
  return (
    <>
      {text.slice(0, start)}
      <Text color="onTint" weight="bold">
        {names}
      </Text>
      {text.slice(start + names.length)}
    </>
  );
}
