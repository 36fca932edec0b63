import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {memo} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Icon} from 'common/Icon/Icon';
import {ListRow} from 'common/ListRow/ListRow';
import {Text} from 'common/Text/Text';
import {ExhibitBadge} from 'components/ExhibitBadge/ExhibitBadge';
import {ExhibitStatus} from 'components/Exhibits/ExhibitStatus';
import {NavigationCause} from 'domain/navigationCause';
import {formatExhibitDate, getDateParts} from 'localization/format';
import strings from 'localization/strings';
import {selectLocation} from 'store/viewer/selectors';
import {pageRequested} from 'store/viewer/slice';
import {colors} from 'theme/colors';
import styles from './styles';

/** A partial date has a dashed outline, and shows only what is known. */
function DateTile({year, monthName, day}) {
  return (
    <View style={[styles.tile, day ? styles.fullDate : styles.partialDate]}>
      {day && (
        <Text style={styles.day} variant="heading">
          {day}
        </Text>
      )}
      {year ? (
        <Text color={colors.secondaryText} variant="footnote">
          {monthName ?? year}
        </Text>
      ) : (
        <Icon color={colors.secondaryText} icon={CalendarOff} size={16} />
      )}
    </View>
  );
}

function describeExhibit({pageCount}, {year, monthName, day}) {
  if (year && !day) {
    return strings.chronology[monthName ? 'monthOnly' : 'yearOnly'];
  }
  return strings.viewer.exhibits.pageCount(pageCount);
}

export const ChronologyRow = memo(function ChronologyListRow({exhibit}) {
  const dispatch = useDispatch();
  const isOpen = useSelector(selectLocation)?.exhibitId === exhibit.id;
  const dateParts = exhibit.date
    ? getDateParts(exhibit.date, {isShort: true})
    : {};
  const cause = NavigationCause.EXHIBIT_LIST;
  return (
    <ListRow
      aria-label={`${formatExhibitDate(exhibit.date)}, ${strings.viewer.exhibitTitle(exhibit)}`}
      isSelected={isOpen}
      onPress={() =>
        dispatch(pageRequested({exhibitId: exhibit.id, page: 1, cause}))
      }>
      <View style={styles.row}>
        <DateTile {...dateParts} />
        <View style={styles.description}>
          <Text numberOfLines={2} weight="medium">
            {exhibit.title || exhibit.label}
          </Text>
          <View style={styles.details}>
            <ExhibitBadge exhibit={exhibit} />
            <Text color={colors.secondaryText} variant="caption">
              {describeExhibit(exhibit, dateParts)}
            </Text>
            <ExhibitStatus exhibit={exhibit} />
          </View>
        </View>
      </View>
    </ListRow>
  );
});
