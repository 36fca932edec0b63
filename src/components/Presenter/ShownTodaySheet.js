import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import {useEffect} from 'react';
import {ScrollView} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {IconButton} from 'common/IconButton/IconButton';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {ExhibitBadge} from 'components/ExhibitBadge/ExhibitBadge';
import {formatCitation} from 'domain/citation';
import {NavigationCause} from 'domain/navigationCause';
import {useServices} from 'hooks/useServices';
import {useWindowLayout} from 'hooks/useWindowLayout';
import {formatTime} from 'localization/format';
import strings from 'localization/strings';
import {sheetClosed, sheetOpened} from 'store/layout/slice';
import {selectExhibitsById} from 'store/matter/selectors';
import {selectShownPages, shownPagesRequested} from 'store/shownPages/slice';
import {toastShown} from 'store/toast/slice';
import {pageRequested} from 'store/viewer/slice';
import {colors} from 'theme/colors';
import styles from './styles';

function formatEntry({exhibit, page, shownAt}) {
  const citation = exhibit.label
    ? formatCitation({label: exhibit.label, page})
    : strings.presenter.briefCitation(exhibit.title, page);
  return `${formatTime(shownAt)}  ${citation}`;
}

function ShownPageRow({entry}) {
  const dispatch = useDispatch();
  const {exhibit, exhibitId, page, shownAt} = entry;
  const cause = NavigationCause.EXHIBIT_LIST;
  return (
    <Touchable
      aria-label={formatEntry(entry)}
      onPress={() => dispatch(pageRequested({exhibitId, page, cause}))}
      style={styles.shownRow}>
      <Text color={colors.secondaryText} style={styles.shownTime}>
        {formatTime(shownAt)}
      </Text>
      <ExhibitBadge exhibit={exhibit} />
      <Text numberOfLines={1} style={styles.fill} weight="medium">
        {exhibit.title}
      </Text>
      <Text color={colors.secondaryText}>
        {strings.common.pageNumber(page)}
      </Text>
    </Touchable>
  );
}

export function ShownTodaySheet() {
  const dispatch = useDispatch();
  const {clipboard} = useServices();
  const exhibitsById = useSelector(selectExhibitsById);
  const entries = useSelector(selectShownPages)
    ?.map(entry => ({...entry, exhibit: exhibitsById.get(entry.exhibitId)}))
    .filter(entry => entry.exhibit);
  const HeaderButton = useWindowLayout().isNarrow ? IconButton : Button;
  const text = strings.presenter;

  useEffect(() => {
    dispatch(shownPagesRequested());
  }, [dispatch]);

  function copyEntries() {
    clipboard.copyText(entries.map(formatEntry).join('\n'));
    dispatch(toastShown({tone: 'success', message: text.logCopied}));
  }

  return (
    <BottomSheet
      headerActions={
        entries?.length > 0 && (
          <HeaderButton
            icon={Copy}
            label={text.copyLog}
            onPress={copyEntries}
          />
        )
      }
      onClose={() => dispatch(sheetClosed())}
      title={text.shownToday}>
      {!entries && <LoadingState message={text.loadingLog} />}
      {entries?.length === 0 && (
        <EmptyState
          icon={History}
          message={text.emptyLog}
          title={text.emptyLogTitle}
        />
      )}
      {entries?.length > 0 && (
        <ScrollView nestedScrollEnabled style={styles.shownList}>
          {entries.toReversed().map(entry => (
            <ShownPageRow entry={entry} key={entry.id} />
          ))}
        </ScrollView>
      )}
    </BottomSheet>
  );
}

export function useShownTodayAction() {
  const dispatch = useDispatch();
  return {
    label: strings.presenter.shownToday,
    icon: History,
    onPress: () => dispatch(sheetOpened('shownToday')),
  };
}
