import {useState} from 'react';

import {
  importMenu,
  type ImportProgress,
  type ImportSummary,
} from '../../../features/menuImport/importMenu';
import {useAppDispatch} from '../../../hooks/redux';
import {useAction} from '../../../hooks/useAction';
import {DoneStep} from './DoneStep';
import type {ReadingProps} from './ReadingOptions';
import {ReviewStep} from './ReviewStep';
import {SavingStep} from './SavingStep';
import type {StepProps} from './StepScreen';

type Stage =
  | {name: 'review'; failure?: unknown}
  | {name: 'saving'; progress: ImportProgress}
  | {name: 'done'; summary: ImportSummary};

/** Takes a menu that was read from its review to the store. */
export function ApplyStep({readingProps, ...stepProps}: StepProps & {readingProps: ReadingProps}) {
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const [stage, setStage] = useState<Stage>({name: 'review'});

  function showProgress(progress: ImportProgress): Promise<void> {
    setStage({name: 'saving', progress});
    return new Promise(resolve => requestAnimationFrame(() => resolve()));
  }

  async function saveProducts() {
    const summary = await dispatch(importMenu(readingProps.preview, showProgress));
    setStage({name: 'done', summary});
  }

  switch (stage.name) {
    case 'review':
      return (
        <ReviewStep
          {...stepProps}
          readingProps={readingProps}
          failure={stage.failure}
          onImport={() => runAction(saveProducts, failure => setStage({name: 'review', failure}))}
        />
      );
    case 'saving':
      return <SavingStep progress={stage.progress} />;
    case 'done':
      return (
        <DoneStep
          menuTitle={stepProps.menuTitle}
          summary={stage.summary}
          hasOtherSheets={readingProps.preview.errors.some(({code}) => code === 'sheet_not_read')}
          onReview={() => setStage({name: 'review'})}
        />
      );
  }
}
