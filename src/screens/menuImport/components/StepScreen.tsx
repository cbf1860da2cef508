import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen, StackHeader} from '../../../components';
import {useStepBack} from '../useStepBack';

export interface StepProps {
  /** The file's name, or the words for a pasted list. */
  menuTitle: string;
  onBack(): void;
}

/** The frame of every step after the first. Going back returns to the previous step. */
export function StepScreen({
  menuTitle,
  onBack,
  ...screenProps
}: StepProps & Omit<ComponentProps<typeof Screen>, 'header'>) {
  const {t} = useTranslation();
  useStepBack(onBack);
  return (
    <Screen
      {...screenProps}
      header={<StackHeader title={t('menuImport.title')} subtitle={menuTitle} />}
    />
  );
}
