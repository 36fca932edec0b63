import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {ConfirmDialog} from 'common/Dialog/ConfirmDialog';
import {ExhibitRow} from 'components/Exhibits/ExhibitRow';
import {groupBy} from 'domain/groupBy';
import {NavigationCause} from 'domain/navigationCause';
import strings from 'localization/strings';
import {selectExhibitsById} from 'store/matter/selectors';
import {selectFailedOcrPages} from 'store/ocr/slice';
import {pageRequested} from 'store/viewer/slice';
import styles from './styles';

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
        {[...groupBy(failedPages, ({exhibitId}) => exhibitId)]
          .filter(([exhibitId]) => exhibitsById.has(exhibitId))
          .map(([exhibitId, rows]) => (
            <ExhibitRow
              detail={strings.ocr.pages(rows.map(({page}) => page))}
              exhibit={exhibitsById.get(exhibitId)}
              key={exhibitId}
              onPress={() => openPage(exhibitId, rows[0].page)}
            />
          ))}
      </View>
    </ConfirmDialog>
  );
}
