import {memo} from 'react';
import {Keyboard, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {ListRow} from 'common/ListRow/ListRow';
import {Text} from 'common/Text/Text';
import {ExhibitBadge} from 'components/ExhibitBadge/ExhibitBadge';
import {ViewerExhibitMarker} from 'components/Viewer/ViewerSlots';
import {NavigationCause} from 'domain/navigationCause';
import {formatExhibitDate} from 'localization/format';
import strings from 'localization/strings';
import {selectLocation} from 'store/viewer/selectors';
import {pageRequested} from 'store/viewer/slice';
import {colors} from 'theme/colors';
import {ExhibitStatus} from './ExhibitStatus';
import styles from './styles';

function describeExhibit({date, pageCount}) {
  const shortDate = formatExhibitDate(date, {isShort: true});
  return `${shortDate} · ${strings.viewer.exhibits.pageCount(pageCount)}`;
}

/** An exhibit in a list. By default it shows its date and length, and opens its first page. */
export const ExhibitRow = memo(function ExhibitListRow({
  exhibit,
  detail = describeExhibit(exhibit),
  onPress,
  ...rowProps
}) {
  const dispatch = useDispatch();
  const isOpen = useSelector(
    state => selectLocation(state)?.exhibitId === exhibit.id,
  );
  const openExhibit = () => {
    const cause = NavigationCause.EXHIBIT_LIST;
    Keyboard.dismiss();
    dispatch(pageRequested({exhibitId: exhibit.id, page: 1, cause}));
  };
  return (
    <ListRow isSelected={isOpen} onPress={onPress ?? openExhibit} {...rowProps}>
      <View style={styles.row}>
        <View style={styles.badge}>
          <ExhibitBadge exhibit={exhibit} />
        </View>
        <View style={styles.description}>
          <Text numberOfLines={2} weight="medium">
            {exhibit.title || exhibit.label}
          </Text>
          <Text color={colors.secondaryText} variant="caption">
            {detail}
          </Text>
          <ExhibitStatus exhibit={exhibit} />
        </View>
        <ViewerExhibitMarker exhibit={exhibit} />
      </View>
    </ListRow>
  );
});
