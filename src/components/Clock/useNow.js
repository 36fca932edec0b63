import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectRunningPartyId} from 'store/clock/slice';

const TICK_INTERVAL_MS = 250;

/** Returns the current time, and renders again each second while a party's clock runs. */
export function useNow() {
  const isRunning = useSelector(selectRunningPartyId) !== null;
  const [, setSecond] = useState(0);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const interval = setInterval(
      () => setSecond(Math.floor(Date.now() / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [isRunning]);

  return Date.now();
}
