import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from 'common/Button/Button';
import {Dialog} from 'common/Dialog/Dialog';
import {IconButton} from 'common/IconButton/IconButton';
import {Text} from 'common/Text/Text';
import {useWindowLayout} from 'hooks/useWindowLayout';
import strings from 'localization/strings';
import {earlierMarkupsKept, markupsDeleteRequested} from 'store/markup/slice';
import {selectOpenExhibit} from 'store/viewer/selectors';
import {selectUserId} from 'store/workspace/slice';

import {MarkedPagePreview} from './MarkedPagePreview';
import styles from './styles';

const text = strings.markup.earlier;

function VersionColumn({label, children, ...previewProps}) {
  const {isNarrow} = useWindowLayout();
  return (
    <View style={!isNarrow && styles.flexible}>
      <View style={styles.columnHeader}>
        <Text style={styles.flexible} weight="medium">
          {label}
        </Text>
        {children}
      </View>
      <MarkedPagePreview
        label={label}
        style={isNarrow && styles.shortPreview}
        {...previewProps}
      />
    </View>
  );
}

/**
 * Compares one item of `selectEarlierPages` with the current version. The user may choose another
 * page to keep the markings on, because a replacement can move the text.
 */
export function EarlierMarkupsDialog({earlierPage, position, onNext, onClose}) {
  const dispatch = useDispatch();
  const {isNarrow} = useWindowLayout();
  const exhibit = useSelector(selectOpenExhibit);
  const userId = useSelector(selectUserId);
  const {version, page, markups} = earlierPage;
  const [targetPage, setTargetPage] = useState(
    Math.min(page, exhibit.pageCount),
  );
  const ownMarkups = markups.filter(markup => markup.authorId === userId);
  const canDecide = ownMarkups.length > 0;
  const decision = {
    exhibitId: exhibit.id,
    page: targetPage,
    markups: ownMarkups,
  };

  return (
    <Dialog
      actions={
        <>
          <Button
            label={strings.common.close}
            onPress={onClose}
            variant="plain"
          />
          {onNext && <Button label={text.next} onPress={onNext} />}
          {canDecide && (
            <>
              <Button
                label={strings.common.delete}
                onPress={() => dispatch(markupsDeleteRequested(decision))}
              />
              <Button
                label={text.keep}
                onPress={() => dispatch(earlierMarkupsKept(decision))}
                variant="accent"
              />
            </>
          )}
        </>
      }
      maxWidth={1040}
      message={canDecide ? text.message : text.colleaguesOnly}
      onDismiss={onClose}
      overline={`${strings.viewer.exhibitTitle(exhibit)} · ${position}`}
      title={text.title}>
      <View style={[styles.columns, !isNarrow && styles.wideColumns]}>
        <VersionColumn
          document={version}
          framedMarkups={markups}
          label={text.earlierPage(page)}
          markups={markups}
          page={page}
        />
        <VersionColumn
          document={exhibit}
          framedMarkups={markups}
          label={text.currentPage(targetPage)}
          markups={ownMarkups}
          page={targetPage}>
          <IconButton
            icon={ChevronLeft}
            isDisabled={targetPage === 1}
            label={text.previousPage}
            onPress={() => setTargetPage(targetPage - 1)}
          />
          <IconButton
            icon={ChevronRight}
            isDisabled={targetPage === exhibit.pageCount}
            label={text.nextPage}
            onPress={() => setTargetPage(targetPage + 1)}
          />
        </VersionColumn>
      </View>
    </Dialog>
  );
}
