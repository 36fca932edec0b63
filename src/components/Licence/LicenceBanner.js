import Hourglass from 'lucide-react-native/icons/hourglass';
import PenOff from 'lucide-react-native/icons/pen-off';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {describeLicence} from 'localization/describeLicence';
import strings from 'localization/strings';
import {selectLicence, selectLicenceRecord} from 'store/licence/selectors';
import {licenceOptionsOpened} from 'store/licence/slice';

/** Counts a trial down, and warns when any licence is about to end or has ended. */
export function LicenceBanner() {
  const dispatch = useDispatch();
  const record = useSelector(selectLicenceRecord);
  const {type, isEndingSoon} = useSelector(selectLicence) ?? {};
  const hasEnded = type === 'none';
  if (!hasEnded && !isEndingSoon && type !== 'trial') {
    return null;
  }
  const status = describeLicence(record);
  return (
    <Banner
      actionLabel={strings.licence.options}
      icon={hasEnded ? PenOff : Hourglass}
      message={hasEnded ? `${status} ${strings.licence.readOnly}` : status}
      onAction={() => dispatch(licenceOptionsOpened())}
      tone={hasEnded || isEndingSoon ? 'warning' : 'info'}
    />
  );
}
