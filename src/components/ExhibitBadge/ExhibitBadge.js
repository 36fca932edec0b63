import {useSelector} from 'react-redux';
import {Badge} from 'common/Badge/Badge';
import strings from 'localization/strings';
import {selectParties} from 'store/matter/selectors';

const TONE_BY_PARTY_INDEX = ['info', 'success'];

/** An exhibit's label in its party's color, or "Brief". */
export function ExhibitBadge({exhibit, style}) {
  const partyIndex = useSelector(state =>
    selectParties(state).findIndex(party =>
      party.prefixes.includes(exhibit.prefix),
    ),
  );
  return (
    <Badge
      style={style}
      text={exhibit.label ?? strings.matter.briefBadge}
      tone={TONE_BY_PARTY_INDEX[partyIndex]}
    />
  );
}
