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
          <Text
            color={colors.secondaryText}
            ellipsizeMode="head"
            numberOfLines={1}
            style={styles.position}
            variant="caption">
            {formatExhibitDate(exhibit.date)} ·{' '}
            {strings.viewer.pagePosition(page, exhibit.pageCount)}
          </Text>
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
    <View style={styles.header}>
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
