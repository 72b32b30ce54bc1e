import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** Turns any way of going back into a question while `hasChanges`. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [state, setState] = useState<'editing' | 'asking' | 'leaving'>(
    'editing',
  );

  usePreventRemove(hasChanges && state !== 'leaving', () => setState('asking'));

  useEffect(() => {
    if (state === 'leaving') {
      navigation.goBack();
    }
  }, [navigation, state]);

  return {
    isAsking: state === 'asking',
    stayOnScreen: () => setState('editing'),
    leaveScreen: () => setState('leaving'),
  };
}
