import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {ConfirmDialog} from 'common/Dialog/ConfirmDialog';
import {ExhibitRow} from 'components/Exhibits/ExhibitRow';
import {NavigationCause} from 'domain/navigationCause';
import strings from 'localization/strings';
import {selectExhibitsById} from 'store/matter/selectors';
import {selectFailedOcrPages} from 'store/ocr/slice';
import {pageRequested} from 'store/viewer/slice';
import styles from './styles';

/** Returns `[exhibitId, pages]` for each exhibit, in the order of `failedPages`. */
function groupPagesByExhibit(failedPages) {
  const pagesByExhibitId = new Map();
  for (const {exhibitId, page} of failedPages) {
    const pages = pagesByExhibitId.get(exhibitId) ?? [];
    pagesByExhibitId.set(exhibitId, [...pages, page]);
  }
  return [...pagesByExhibitId];
}

export function FailedPagesDialog({onClose, onRetry}) {
  const dispatch = useDispatch();
  const failedPages = useSelector(selectFailedOcrPages);
  const exhibitsById = useSelector(selectExhibitsById);
  const openPage = (exhibitId, page) => {
    const cause = NavigationCause.SEARCH_RESULT;
    onClose();
    dispatch(pageRequested({exhibitId, page, cause}));
  };
  return (
    <ConfirmDialog
      cancelLabel={strings.ocr.close}
      confirmLabel={strings.ocr.retry}
      message={strings.ocr.failedHelp}
      onCancel={onClose}
      onConfirm={onRetry}
      title={strings.ocr.failedCount(failedPages.length)}>
      <View style={styles.failedPages}>
        {groupPagesByExhibit(failedPages)
          .filter(([exhibitId]) => exhibitsById.has(exhibitId))
          .map(([exhibitId, pages]) => (
            <ExhibitRow
              detail={strings.ocr.pages(pages)}
              exhibit={exhibitsById.get(exhibitId)}
              key={exhibitId}
              onPress={() => openPage(exhibitId, pages[0])}
            />
          ))}
      </View>
    </ConfirmDialog>
  );
}
