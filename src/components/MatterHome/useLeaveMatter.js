import {useDispatch, useSelector} from 'react-redux';
import strings from 'localization/strings';
import {selectRunningParty} from 'store/clock/slice';
import {matterClosed} from 'store/matter/slice';
import {toastShown} from 'store/toast/slice';

/** Returns a function that closes the matter. Its clock keeps running, which no other screen shows. */
export function useLeaveMatter() {
  const dispatch = useDispatch();
  const runningParty = useSelector(selectRunningParty);
  return () => {
    dispatch(matterClosed());
    if (runningParty) {
      dispatch(
        toastShown({message: strings.clock.stillRunning(runningParty.name)}),
      );
    }
  };
}
