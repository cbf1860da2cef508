import {useTranslation} from 'react-i18next';

import {AppText, ListRow} from '../../../components';
import type {ImportProblem} from '../../../models/menuImport/types';
import {useProblemText} from '../useProblemText';

interface ProblemRowProps {
  problem: ImportProblem;
  onReadSheet(sheetName: string): void;
}

export function ProblemRow({problem, onReadSheet}: ProblemRowProps) {
  const {t} = useTranslation();
  const getProblemText = useProblemText();
  const {code, severity, row, productName, value = ''} = problem;
  const subtitle = <AppText variant="secondary">{getProblemText(problem)}</AppText>;

  if (code === 'sheet_not_read') {
    return (
      <ListRow
        icon="table-multiple"
        tone="warning"
        title={value}
        subtitle={subtitle}
        onPress={() => onReadSheet(value)}
      />
    );
  }
  const isError = severity === 'error';
  return (
    <ListRow
      icon={isError ? 'alert-circle-outline' : 'information-outline'}
      tone={isError ? 'danger' : 'warning'}
      title={[t('menuImport.review.row', {row}), productName ?? value].filter(Boolean).join(' · ')}
      subtitle={subtitle}
    />
  );
}
