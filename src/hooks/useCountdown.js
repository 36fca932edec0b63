import {useEffect, useState} from 'react';

/** Returns the seconds that remain of `durationSeconds`, and a function that starts them again. */
export function useCountdown(durationSeconds) {
  const [endsAt, setEndsAt] = useState(
    () => Date.now() + durationSeconds * 1000,
  );
  const [secondsLeft, setSecondsLeft] = useState(durationSeconds);

  useEffect(() => {
    const interval = setInterval(
      () =>
        setSecondsLeft(Math.max(0, Math.round((endsAt - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(interval);
  }, [endsAt]);

  function restartCountdown() {
    setEndsAt(Date.now() + durationSeconds * 1000);
    setSecondsLeft(durationSeconds);
  }

  return [secondsLeft, restartCountdown];
}
