import type { ProblemReport } from '@withal/core/backup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSection, Text } from '../ui';
import { ProblemRow } from './ProblemRow';

type ProblemListProps = { report: ProblemReport };

/** The problems of an invalid backup, grouped by file. */
export const ProblemList = ({
  report: { problems, omittedCount },
}: ProblemListProps): ReactElement => {
  const { t } = useTranslation();
  const fileNames = [...new Set(problems.map(({ fileName }) => fileName))];
  return (
    <>
      {fileNames.map((fileName) => (
        <ListSection key={fileName ?? ''} title={fileName}>
          {problems
            .filter((problem) => problem.fileName === fileName)
            .map((problem, index) => (
              <ProblemRow key={index} problem={problem} />
            ))}
        </ListSection>
      ))}
      {omittedCount > 0 && (
        <Text variant="label" className="text-center text-muted-foreground">
          {t('backup.problems.omitted', { count: omittedCount })}
        </Text>
      )}
    </>
  );
};
