import {evaluateLicence} from 'domain/licence';
import {formatDate} from './format';
import strings from './strings';

/** Returns one sentence on the state of a LicenceRecord. */
export function describeLicence(record) {
  const {type, limit, daysLeft, isEndingSoon} = evaluateLicence(record);
  if (type === 'addon') {
    return strings.licence.addonOwned;
  }
  if (type === 'none') {
    return strings.licence.ended[limit];
  }
  if (type === 'firm' && !isEndingSoon) {
    return strings.licence.firmValidUntil(formatDate(record.licenceExpiresAt));
  }
  return strings.licence.ending[limit](daysLeft);
}
