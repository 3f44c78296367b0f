import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds Back, the swipe and every other exit while `hasUnsavedEdits`, until it is confirmed. */
export function useLeaveGuard(hasUnsavedEdits) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const isFinishedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    if (isFinishedRef.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  return {
    isAsking: heldAction !== null,
    cancelLeaving: () => setHeldAction(null),
    confirmLeaving() {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
    /** Calls `leave` once: a second tap during the transition must not pop another screen. */
    leaveWithoutAsking(leave) {
      if (isFinishedRef.current) return;
      isFinishedRef.current = true;
      leave();
    },
  };
}
