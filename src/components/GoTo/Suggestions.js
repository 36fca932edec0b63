import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import {ScrollView, View} from 'react-native';
import {Backdrop} from 'common/Backdrop/Backdrop';
import {Banner} from 'common/Banner/Banner';
import {Overlay} from 'common/Overlay/Overlay';
import popoverStyles from 'common/Popover/styles';
import {useAnchoredPosition} from 'common/Popover/useAnchoredPosition';
import {ExhibitRow} from 'components/Exhibits/ExhibitRow';
import {useWindowLayout} from 'hooks/useWindowLayout';
import strings from 'localization/strings';
import styles from './styles';

function Notice({result: {suggestions, isMissing}, wasRefused}) {
  const hasNoMatch = suggestions.length === 0;
  if (!wasRefused && !hasNoMatch) {
    return null;
  }
  return isMissing ? (
    <Banner
      icon={CircleAlert}
      message={strings.viewer.notInBundle}
      style={styles.notice}
      tone="error"
    />
  ) : (
    <Banner
      icon={Info}
      message={strings.viewer.goTo.hint}
      style={styles.notice}
    />
  );
}

/** Not a Popover: that is modal, and here the field keeps the focus and stays within reach. */
export function Suggestions({
  anchorRef,
  result,
  wasRefused,
  onSelect,
  onDismiss,
}) {
  const position = useAnchoredPosition(anchorRef);
  const {isNarrow} = useWindowLayout();
  return (
    position && (
      <Overlay>
        <Backdrop onDismiss={onDismiss} style={{top: position.top}} />
        <View
          aria-label={strings.viewer.goTo.suggestions}
          role="region"
          style={[
            popoverStyles.card,
            position,
            isNarrow ? styles.narrowCard : styles.card,
          ]}>
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="always">
            <Notice result={result} wasRefused={wasRefused} />
            {result.suggestions.map(({exhibit, page}) => (
              <ExhibitRow
                detail={strings.viewer.goTo.destination(
                  page,
                  exhibit.pageCount,
                )}
                exhibit={exhibit}
                isSelected={exhibit === result.target?.exhibit}
                key={exhibit.id}
                onPress={() => onSelect({exhibit, page})}
              />
            ))}
          </ScrollView>
        </View>
      </Overlay>
    )
  );
}
