import ScanText from 'lucide-react-native/icons/scan-text';
import {Keyboard, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Icon} from 'common/Icon/Icon';
import {ListRow} from 'common/ListRow/ListRow';
import {Text} from 'common/Text/Text';
import {ExhibitBadge} from 'components/ExhibitBadge/ExhibitBadge';
import {ExhibitStatus} from 'components/Exhibits/ExhibitStatus';
import strings from 'localization/strings';
import {selectExhibitById} from 'store/matter/selectors';
import {resultOpened, selectOpenResult} from 'store/search/slice';
import {selectUserId} from 'store/workspace/slice';
import {colors} from 'theme/colors';
import styles from './styles';

function describeLocation({kind, page, authorId}, userId) {
  if (kind === 'note') {
    const {ownNote, teamNote} = strings.search;
    return authorId === userId ? ownNote : teamNote;
  }
  return kind === 'page' ? strings.search.page(page) : strings.search.title;
}

function Snippet({segments, color, ...textProps}) {
  return (
    <Text color={color} numberOfLines={2} {...textProps}>
      {segments.map(({text, isHit}, index) =>
        isHit ? (
          <Text key={index} style={styles.hit} {...textProps}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

function ScanTag() {
  return (
    <View style={styles.scanTag}>
      <Icon color={colors.secondaryText} icon={ScanText} size={14} />
      <Text color={colors.secondaryText} variant="caption" weight="medium">
        {strings.search.scan}
      </Text>
    </View>
  );
}

export function ResultRow({result}) {
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const exhibit = useSelector(state =>
    selectExhibitById(state, result.exhibitId),
  );
  const isOpen = useSelector(
    state => selectOpenResult(state)?.key === result.key,
  );
  // A new revision may remove the exhibit before the results are refreshed.
  if (!exhibit) {
    return null;
  }
  const openResult = () => {
    Keyboard.dismiss();
    dispatch(resultOpened(result));
  };
  return (
    <ListRow isSelected={isOpen} onPress={openResult} style={styles.row}>
      <View style={styles.rowHeader}>
        <ExhibitBadge exhibit={exhibit} />
        <Text
          color={colors.secondaryText}
          style={styles.location}
          variant="caption">
          {describeLocation(result, userId)}
        </Text>
        {result.isRecognized && <ScanTag />}
      </View>
      {result.kind === 'title' ? (
        <Snippet segments={result.snippet} weight="medium" />
      ) : (
        <>
          <Text numberOfLines={1} weight="medium">
            {exhibit.title || exhibit.label}
          </Text>
          <Snippet
            color={colors.secondaryText}
            segments={result.snippet}
            variant="caption"
          />
        </>
      )}
      <ExhibitStatus exhibit={exhibit} />
    </ListRow>
  );
}
