import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import {CitationDragSource} from 'components/Citations/CitationDragSource';
import {ExhibitStatus} from 'components/Exhibits/ExhibitStatus';
import {GoTo} from 'components/GoTo/GoTo';
import {useWindowLayout} from 'hooks/useWindowLayout';
import {formatExhibitDate} from 'localization/format';
import strings from 'localization/strings';
import {colors} from 'theme/colors';
import styles from './styles';
import {ViewerActions} from './ViewerActions';
import {ViewerPrimaryAction} from './ViewerSlots';

const MIN_WIDTH_FOR_BUTTONS = 740;

function ExhibitHeading({exhibit, page, style}) {
  return (
    <CitationDragSource exhibit={exhibit} page={page} style={style}>
      <View testID="viewer-heading">
        <Text numberOfLines={1} role="heading" weight="semibold">
          {strings.viewer.exhibitTitle(exhibit)}
        </Text>
        <View style={styles.subtitle}>
          <View style={styles.dateAndPage}>
            <Text
              color={colors.secondaryText}
              numberOfLines={1}
              style={styles.date}
              variant="caption">
              {formatExhibitDate(exhibit.date)}
            </Text>
            <Text
              color={colors.secondaryText}
              style={styles.pagePosition}
              variant="caption">
              {` · ${strings.viewer.pagePosition(page, exhibit.pageCount)}`}
            </Text>
          </View>
          <ExhibitStatus exhibit={exhibit} />
        </View>
      </View>
    </CitationDragSource>
  );
}

/** In a narrow Viewer the heading takes a row of its own. */
export function ViewerHeader({exhibit, page, width, isNarrow}) {
  const {isCompact} = useWindowLayout();
  return (
    <View style={[styles.header, isNarrow && styles.narrowHeader]}>
      <View style={styles.headerRow}>
        <GoTo style={isNarrow ? styles.wideGoTo : styles.goTo} />
        {!isNarrow && (
          <ExhibitHeading
            exhibit={exhibit}
            page={page}
            style={styles.heading}
          />
        )}
        <ViewerActions
          isCollapsed={isCompact || width < MIN_WIDTH_FOR_BUTTONS}
        />
        <ViewerPrimaryAction />
      </View>
      {isNarrow && <ExhibitHeading exhibit={exhibit} page={page} />}
    </View>
  );
}
