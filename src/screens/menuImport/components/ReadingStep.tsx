import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  OfflineState,
  RowListSkeleton,
} from '../../../components';
import {usePreviewMenuMutation} from '../../../features/menuImport/menuPreviewApi';
import {isOfflineError, translateError} from '../../../i18n/translateError';
import type {MenuSource} from '../../../models/menuImport/types';
import {useProblemText} from '../useProblemText';
import {ApplyStep} from './ApplyStep';
import {ColumnsStep} from './ColumnsStep';
import {EncodingStep} from './EncodingStep';
import type {MenuQuestion} from './ReadingOptions';
import {StepScreen} from './StepScreen';

export interface ChosenMenu {
  title: string;
  source: MenuSource;
}

/** Has the server read the menu, and asks the owner whatever the server cannot decide. */
export function ReadingStep({menu, onBack}: {menu: ChosenMenu; onBack(): void}) {
  const {t} = useTranslation();
  const getProblemText = useProblemText();
  const [source, setSource] = useState(menu.source);
  const [reopenedQuestion, setReopenedQuestion] = useState<MenuQuestion>();
  const [previewMenu, {data: preview, error, originalArgs}] = usePreviewMenuMutation();

  useEffect(() => {
    const request = previewMenu(source);
    return () => request.abort();
  }, [previewMenu, source]);

  function answerQuestion(answer: MenuSource) {
    setReopenedQuestion(undefined);
    setSource({...source, ...answer});
  }

  const stepProps = {
    menuTitle: menu.title,
    onBack: reopenedQuestion ? () => setReopenedQuestion(undefined) : onBack,
  };
  const isCurrent = originalArgs === source;

  if (isCurrent && error) {
    const retry = () => previewMenu(source);
    return (
      <StepScreen {...stepProps}>
        {isOfflineError(error) ? (
          <OfflineState onRetry={retry} />
        ) : (
          <ErrorState message={translateError(t, error)} onRetry={retry} />
        )}
      </StepScreen>
    );
  }
  if (!isCurrent || !preview) {
    return (
      <StepScreen {...stepProps}>
        <Banner tone="primary" icon="text-search" message={t('menuImport.reading')} />
        <RowListSkeleton />
      </StepScreen>
    );
  }
  if (preview.status === 'needs_encoding' || reopenedQuestion === 'encoding') {
    return <EncodingStep {...stepProps} onChoose={encoding => answerQuestion({encoding})} />;
  }
  if (preview.table && (preview.status === 'needs_columns' || reopenedQuestion === 'columns')) {
    return (
      <ColumnsStep
        {...stepProps}
        table={preview.table}
        onChoose={layout => answerQuestion({layout})}
      />
    );
  }
  if (preview.status === 'read') {
    const readingProps = {preview, source, onAnswer: answerQuestion, onReopen: setReopenedQuestion};
    return <ApplyStep {...stepProps} readingProps={readingProps} />;
  }
  return (
    <StepScreen {...stepProps}>
      <EmptyState
        icon="file-alert-outline"
        iconColor="danger"
        title={t('menuImport.refused.title')}
        message={preview.errors.map(getProblemText).join(' ')}>
        <Button label={t('menuImport.refused.chooseAnother')} onPress={onBack} />
      </EmptyState>
    </StepScreen>
  );
}
