import {useNavigation, usePreventRemove} from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Makes the back button and gesture call `onBack`, instead of leaving the screen. */
export function useStepBack(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({data: {action}}) =>
    BACK_ACTION_TYPES.includes(action.type) ? onBack() : navigation.dispatch(action),
  );
}
