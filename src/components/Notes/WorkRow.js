import PenLine from 'lucide-react-native/icons/pen-line';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {Keyboard, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Badge} from 'common/Badge/Badge';
import {Icon} from 'common/Icon/Icon';
import {ListRow} from 'common/ListRow/ListRow';
import {Text} from 'common/Text/Text';
import {ExhibitBadge} from 'components/ExhibitBadge/ExhibitBadge';
import {useAuthorName} from 'components/Markup/useAuthorName';
import {NavigationCause} from 'domain/navigationCause';
import {formatList} from 'domain/formatList';
import {formatRecentDate} from 'localization/format';
import strings from 'localization/strings';
import {selectOpenSheet, sheetOpened} from 'store/layout/slice';
import {selectLocation} from 'store/viewer/selectors';
import {pageRequested} from 'store/viewer/slice';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

import styles from './styles';

/** More than the three lines of a row can show. */
const EXCERPT_LENGTH = 240;

const selectIsNoteSheetOpen = state => selectOpenSheet(state) === 'note';

function ExhibitHeading({exhibit}) {
  return (
    <View style={styles.exhibitHeading}>
      <ExhibitBadge exhibit={exhibit} />
      <Text
        numberOfLines={1}
        role="heading"
        style={styles.flexible}
        weight="medium">
        {exhibit.title}
      </Text>
    </View>
  );
}

function ItemRow({icon, detail, children, ...rowProps}) {
  return (
    <ListRow {...rowProps}>
      <View style={styles.item}>
        <View style={styles.itemIcon}>
          <Icon
            color={colors.secondaryText}
            icon={icon}
            size={sizes.smallIcon}
          />
        </View>
        <View style={styles.flexible}>
          {children}
          <Text
            color={colors.secondaryText}
            numberOfLines={2}
            variant="caption">
            {detail}
          </Text>
        </View>
      </View>
    </ListRow>
  );
}

/** Returns the open page of `exhibit` (null if another is open), and a function that opens one. */
function useExhibitPage(exhibit) {
  const dispatch = useDispatch();
  const openPage = useSelector(state => {
    const location = selectLocation(state);
    return location?.exhibitId === exhibit.id ? location.page : null;
  });
  const requestPage = page => {
    Keyboard.dismiss();
    dispatch(
      pageRequested({exhibitId: exhibit.id, page, cause: NavigationCause.NOTE}),
    );
  };
  return {openPage, requestPage};
}

function NoteRow({exhibit, note}) {
  const dispatch = useDispatch();
  const getAuthorName = useAuthorName();
  const isSheetOpen = useSelector(selectIsNoteSheetOpen);
  const {openPage, requestPage} = useExhibitPage(exhibit);

  return (
    <ItemRow
      detail={`${getAuthorName(note.authorId)} · ${formatRecentDate(note.updatedAt)}`}
      icon={StickyNote}
      isSelected={isSheetOpen && openPage !== null}
      onPress={() => {
        requestPage(openPage ?? 1);
        dispatch(sheetOpened('note'));
      }}>
      <Text numberOfLines={3}>
        {note.body.replace(/\s+/g, ' ').trim().slice(0, EXCERPT_LENGTH)}
      </Text>
    </ItemRow>
  );
}

function MarkedPageRow({
  exhibit,
  page,
  markupCount,
  authorIds,
  isEarlierVersion,
}) {
  const getAuthorName = useAuthorName();
  const isSheetOpen = useSelector(selectIsNoteSheetOpen);
  const {openPage, requestPage} = useExhibitPage(exhibit);

  return (
    <ItemRow
      detail={`${strings.markup.count(markupCount)} · ${formatList(authorIds.map(getAuthorName))}`}
      icon={PenLine}
      isSelected={!isSheetOpen && openPage === page}
      onPress={() => requestPage(Math.min(page, exhibit.pageCount))}>
      <View style={styles.pageTitle}>
        <Text>{strings.notes.markedPage(page)}</Text>
        {isEarlierVersion && (
          <Badge text={strings.notes.earlierVersion} tone="warning" />
        )}
      </View>
    </ItemRow>
  );
}

const ROWS = {exhibit: ExhibitHeading, note: NoteRow, page: MarkedPageRow};

/** One item of `listWorkItems`. */
export function WorkRow({item: {type, key, ...rowProps}}) {
  const Row = ROWS[type];
  return <Row {...rowProps} />;
}
