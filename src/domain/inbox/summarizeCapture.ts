import { findLinks, getLinkHost } from '../capture/findLinks';
import type { Capture } from '../capture/types';

/** Replaces each of `urls` in `line`. `isLast` is true for a link that only whitespace follows. */
function replaceLinks(
  line: string,
  urls: readonly string[],
  getReplacement: (url: string, isLast: boolean) => string,
): string {
  return findLinks(line)
    .filter(({ url }) => urls.includes(url))
    .reduceRight((text, { start, end, url }) => {
      const suffix = text.slice(end);
      return text.slice(0, start) + getReplacement(url, suffix.trim() === '') + suffix;
    }, line)
    .trim();
}

/** Removes each of `links` that ends a line of `details`, and shortens the others to their host. */
export function summarizeDetails(details: string, links: readonly string[]): string {
  return details
    .split('\n')
    .map((line) => replaceLinks(line, links, (url, isLast) => (isLast ? '' : getLinkHost(url))))
    .filter((line) => line !== '')
    .join('\n');
}

/**
 * Returns the texts for a row that also shows `links` as tags. A link in the title is shortened to
 * its host, or to its host and path if it is the whole title.
 */
export function summarizeCapture({
  title,
  details,
  links,
}: Capture): Pick<Capture, 'title' | 'details'> {
  return {
    title: links.includes(title)
      ? title.slice(title.indexOf('//') + 2)
      : replaceLinks(title, links, getLinkHost),
    details: summarizeDetails(details, links),
  };
}
