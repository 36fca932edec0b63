import EyeOff from 'lucide-react-native/icons/eye-off';
import {View} from 'react-native';
import {Rect} from 'react-native-svg';
import {useDispatch, useSelector} from 'react-redux';

import {Icon} from 'common/Icon/Icon';
import {usePageTap, useViewer} from 'components/Viewer/useViewer';
import {ViewerLayer} from 'components/Viewer/ViewerLayer';
import {
  findMarkupsNear,
  getClusterBounds,
  padRect,
} from 'domain/markup/geometry';
import strings from 'localization/strings';
import {
  selectMarkupGroups,
  selectPresentationMode,
} from 'store/presentation/selectors';
import {toastShown} from 'store/toast/slice';
import {selectUserId} from 'store/workspace/slice';
import {colors} from 'theme/colors';

import {AuthorAvatar} from './AuthorAvatar';
import {MarginLabel} from './MarginLabel';
import styles from './styles';
import {useAuthorName} from './useAuthorName';

// In PDF points.
const CLUSTER_GAP = 14;
const OUTLINE_PADDING = 3;

/** In view points. */
const TAP_RADIUS = 10;

/** Outlines the `markups` that the display does not show. */
function HiddenMarkupLabels({markups}) {
  const {pageSize} = useViewer();
  const {shown} = useSelector(selectMarkupGroups);
  const shownIds = new Set(shown.map(markup => markup.id));
  const hiddenMarkups = markups.filter(markup => !shownIds.has(markup.id));
  const clusters = getClusterBounds(hiddenMarkups, CLUSTER_GAP, pageSize);

  return (
    clusters.length > 0 && (
      <>
        <ViewerLayer>
          {clusters.map((bounds, index) => (
            <Rect
              {...padRect(bounds, OUTLINE_PADDING)}
              fill={colors.secondaryText}
              fillOpacity={0.08}
              key={index}
              rx={OUTLINE_PADDING}
              stroke={colors.secondaryText}
              strokeDasharray={[3, 2]}
              strokeWidth={0.5}
            />
          ))}
        </ViewerLayer>
        {clusters.map((bounds, index) => (
          <MarginLabel
            bounds={bounds}
            columnIndex={0}
            key={index}
            label={strings.markup.teamOnly}>
            <View style={[styles.avatar, styles.hiddenBadge]}>
              <Icon color={colors.white} icon={EyeOff} size={14} />
            </View>
          </MarginLabel>
        ))}
      </>
    )
  );
}

/** Puts each author's initials beside `markups`, and names the author of a tapped one. */
function AuthorLabels({markups, firstColumnIndex}) {
  const dispatch = useDispatch();
  const {pageSize, viewport} = useViewer();
  const getAuthorName = useAuthorName();
  const describeAuthor = authorId =>
    strings.markup.markedBy(getAuthorName(authorId));

  usePageTap(point => {
    const radius = TAP_RADIUS / viewport.get().scale;
    const markup = findMarkupsNear(markups, {from: point, radius, pageSize}).at(
      -1,
    );
    if (markup) {
      dispatch(toastShown({message: describeAuthor(markup.authorId)}));
    }
    return false;
  });

  const authorIds = [...new Set(markups.map(markup => markup.authorId))];
  return authorIds.map((authorId, authorIndex) => {
    const authorMarkups = markups.filter(
      markup => markup.authorId === authorId,
    );
    return getClusterBounds(authorMarkups, CLUSTER_GAP, pageSize).map(
      (bounds, index) => (
        <MarginLabel
          bounds={bounds}
          columnIndex={firstColumnIndex + authorIndex}
          key={`${authorId}/${index}`}
          label={describeAuthor(authorId)}>
          <AuthorAvatar name={getAuthorName(authorId)} />
        </MarginLabel>
      ),
    );
  });
}

/** What only the tablet shows about `markups`: who made them, and which the tribunal cannot see. */
export function MarkupLabels({markups}) {
  const userId = useSelector(selectUserId);
  const isPresenting = useSelector(
    state => selectPresentationMode(state) !== 'off',
  );

  return (
    <>
      {isPresenting && <HiddenMarkupLabels markups={markups} />}
      <AuthorLabels
        firstColumnIndex={isPresenting ? 1 : 0}
        markups={markups.filter(markup => markup.authorId !== userId)}
      />
    </>
  );
}
