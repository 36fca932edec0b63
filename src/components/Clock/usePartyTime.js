import {useSelector} from 'react-redux';
import {getUsedSeconds} from 'domain/clock';
import {selectClockRuns} from 'store/clock/slice';
import {useNow} from './useNow';

/** An allotment of 0 means no limit, so such a party is never in overtime. */
export function usePartyTime({id, allottedSeconds}) {
  const usedSeconds = getUsedSeconds(
    useSelector(selectClockRuns),
    id,
    useNow(),
  );
  const overtimeSeconds =
    allottedSeconds > 0 ? Math.max(0, usedSeconds - allottedSeconds) : 0;
  return {usedSeconds, overtimeSeconds};
}
