import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Text} from 'common/Text/Text';
import {useKeyboardOverlap} from 'hooks/useKeyboardOverlap';
import {selectMatter} from 'store/matter/selectors';
import {colors} from 'theme/colors';
import styles from './styles';

/** A longer title, such as a hearing list's own name, is set smaller, wraps and displaces the summary. */
const MAX_SHORT_TITLE_LENGTH = 14;

/**
 * The frame of a rail tab: the matter's title, `title` with `summary` and `action` beside it,
 * `controls` such as a filter, the list in `children`, and `footer`.
 */
export function Panel({title, summary, action, controls, footer, children}) {
  const matterTitle = useSelector(state => selectMatter(state)?.title);
  const isTitleLong = title.length > MAX_SHORT_TITLE_LENGTH;
  const {viewRef, overlapHeight} = useKeyboardOverlap();
  return (
    <View
      aria-label={title}
      collapsable={false}
      ref={viewRef}
      role="region"
      style={[styles.panel, {paddingBottom: overlapHeight}]}>
      <View style={styles.header}>
        <Text color={colors.secondaryText} numberOfLines={1} variant="caption">
          {matterTitle}
        </Text>
        <View style={styles.titleRow}>
          <Text
            numberOfLines={3}
            role="heading"
            style={styles.title}
            variant={isTitleLong ? 'heading' : 'title'}>
            {title}
          </Text>
          {!isTitleLong && (
            <Text color={colors.secondaryText} variant="caption">
              {summary}
            </Text>
          )}
          {action && <View style={styles.action}>{action}</View>}
        </View>
      </View>
      {controls && <View style={styles.controls}>{controls}</View>}
      <View style={styles.body}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}
