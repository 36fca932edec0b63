import FileX from 'lucide-react-native/icons/file-x';
import {memo} from 'react';
import {Image, PixelRatio, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Icon} from 'common/Icon/Icon';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useCachedImage} from 'components/PageView/usePageResource';
import {NavigationCause} from 'domain/navigationCause';
import {createWholePageRequest} from 'domain/pageImage';
import {usePageCache, usePageSource} from 'hooks/usePageCache';
import strings from 'localization/strings';
import {RenderPriority} from 'store/pageCache/imageCache';
import {selectRotation} from 'store/viewer/selectors';
import {pageRequested} from 'store/viewer/slice';
import {colors} from 'theme/colors';
import {ViewerThumbnailMarker} from '../ViewerSlots';
import styles, {THUMBNAIL_SIZE} from './styles';

/** Text rendered at twice the size and reduced looks like lines, not like noise. */
const OVERSAMPLING = 2;

function ThumbnailImage({exhibit, page}) {
  const rotation = useSelector(state =>
    selectRotation(state, exhibit.id, page),
  );
  const request = createWholePageRequest(
    usePageSource(exhibit, page),
    THUMBNAIL_SIZE.height * OVERSAMPLING * PixelRatio.get(),
  );
  const {image, error} = useCachedImage(
    usePageCache(),
    request,
    RenderPriority.THUMBNAIL,
  );
  if (error) {
    return <Icon color={colors.secondaryText} icon={FileX} size={16} />;
  }
  return (
    image && (
      <Image
        resizeMode="contain"
        source={{uri: image.uri}}
        style={[
          rotation % 180 === 0 ? styles.image : styles.sidewaysImage,
          {transform: [{rotate: `${rotation}deg`}]},
        ]}
      />
    )
  );
}

export const Thumbnail = memo(function PageThumbnail({exhibit, page, isOpen}) {
  const dispatch = useDispatch();
  const cause = NavigationCause.PAGE_TURN;
  return (
    <Touchable
      accessibilityState={{selected: isOpen}}
      aria-current={isOpen}
      aria-label={strings.viewer.thumbnail(page)}
      onPress={() =>
        dispatch(pageRequested({exhibitId: exhibit.id, page, cause}))
      }
      style={styles.item}>
      <View style={[styles.ring, isOpen && styles.openRing]}>
        <View style={styles.sheet}>
          <ThumbnailImage exhibit={exhibit} page={page} />
        </View>
      </View>
      <Text
        color={isOpen ? colors.text : colors.secondaryText}
        variant="footnote"
        weight={isOpen ? 'semibold' : 'regular'}>
        {page}
      </Text>
      <View style={styles.marker}>
        <ViewerThumbnailMarker exhibit={exhibit} page={page} />
      </View>
    </Touchable>
  );
});
