import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from './ConfirmSheet';

interface DiscardChangesSheetProps {
  isOpen: boolean;
  onDiscard(): void;
  onClose(): void;
}

export function DiscardChangesSheet({onDiscard, ...sheetProps}: DiscardChangesSheetProps) {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.discard')}
      cancelLabel={t('common.unsaved.keepEditing')}
      onConfirm={onDiscard}
    />
  );
}

/**
 * Asks before the screen is left while `hasChanges` is true. Render `guardSheet`, and call
 * `allowLeaving` after a save, before navigating away.
 */
export function useUnsavedChangesGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({data}) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges() {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
    guardSheet: (
      <DiscardChangesSheet
        isOpen={blockedAction !== undefined}
        onDiscard={discardChanges}
        onClose={() => setBlockedAction(undefined)}
      />
    ),
  };
}
