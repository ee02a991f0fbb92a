import type { ImportPreview, ImportSummary } from '@withal/core/backup';
import { t } from 'i18next';

/** The two locale sections hold the same keys, in different tenses. */
type LocaleSection = 'mergePreview' | 'mergeResult';

const describeChanges = (
  { addedCount, updatedCount }: ImportSummary,
  section: LocaleSection,
): string => {
  if (addedCount > 0 && updatedCount > 0)
    return t(`backup.${section}.addedAndUpdated`, {
      count: addedCount,
      updatedCount,
    });
  if (addedCount > 0)
    return t(`backup.${section}.added`, { count: addedCount });
  if (updatedCount > 0)
    return t(`backup.${section}.updated`, { count: updatedCount });
  return t(`backup.${section}.unchanged`);
};

const listSentences = (
  summary: ImportSummary,
  section: LocaleSection,
): string[] => {
  const sentences = [describeChanges(summary, section)];
  const count = summary.coalescedSessionCount;
  if (count > 0) sentences.push(t(`backup.${section}.coalesced`, { count }));
  return sentences;
};

export const describeMergePreview = ({
  merge,
  hasLocalData,
}: ImportPreview): string => {
  const sentences = listSentences(merge, 'mergePreview');
  if (hasLocalData) sentences.push(t('backup.preview.mergeRule'));
  return sentences.join(' ');
};

export const describeMergeResult = (summary: ImportSummary): string =>
  listSentences(summary, 'mergeResult').join(' ');
