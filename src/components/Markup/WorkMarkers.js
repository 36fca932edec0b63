import PenLine from 'lucide-react-native/icons/pen-line';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {Icon} from 'common/Icon/Icon';
import strings from 'localization/strings';
import {selectMarkedPages} from 'store/markup/selectors';
import {selectNotes} from 'store/notes/slice';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

import styles from './styles';

function Marker({label, style, ...iconProps}) {
  return (
    <View aria-label={label} role="img" style={style}>
      <Icon
        color={colors.secondaryText}
        size={sizes.smallIcon}
        {...iconProps}
      />
    </View>
  );
}

/** Shows in a list that `exhibit` has markings or a note. */
export function ExhibitWorkMarker({exhibit}) {
  const isOnExhibit = ({exhibitId}) => exhibitId === exhibit.id;
  const hasMarkups = useSelector(state =>
    selectMarkedPages(state).some(isOnExhibit),
  );
  const hasNote = useSelector(state => selectNotes(state).some(isOnExhibit));

  return (
    (hasMarkups || hasNote) && (
      <View style={styles.exhibitMarkers}>
        {hasMarkups && (
          <Marker icon={PenLine} label={strings.markup.hasMarkings} />
        )}
        {hasNote && <Marker icon={StickyNote} label={strings.notes.hasNote} />}
      </View>
    )
  );
}

/** Shows on a thumbnail that `page` has markings. */
export function PageWorkMarker({exhibit, page}) {
  const hasMarkups = useSelector(state =>
    selectMarkedPages(state).some(
      row =>
        row.exhibitId === exhibit.id &&
        row.page === page &&
        row.documentSha256 === exhibit.documentSha256,
    ),
  );

  return (
    hasMarkups && (
      <Marker
        color={colors.white}
        icon={PenLine}
        label={strings.markup.hasMarkings}
        size={11}
        style={styles.pageMarker}
      />
    )
  );
}
