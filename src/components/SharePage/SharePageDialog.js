import EyeOff from 'lucide-react-native/icons/eye-off';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import {useCallback} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Banner} from 'common/Banner/Banner';
import {Button} from 'common/Button/Button';
import {Dialog} from 'common/Dialog/Dialog';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {Visibility} from 'domain/markup/content';
import {filterSharedMarkups, getSharedFileName} from 'domain/markup/sharedPage';
import {useServices} from 'hooks/useServices';
import {useWindowLayout} from 'hooks/useWindowLayout';
import {formatNumber} from 'localization/format';
import strings from 'localization/strings';
import {
  selectSharePage,
  shareCancelled,
  shareConfirmed,
  sharePreparationFailed,
  shareScopeChanged,
} from 'store/sharePage/slice';
import {selectUserId} from 'store/workspace/slice';
import {colors} from 'theme/colors';

import styles from './styles';

/** Shows the file itself, so the preview cannot differ from what is sent. */
function Preview({path, hasFailed, onRetry}) {
  const dispatch = useDispatch();
  const {PdfPreview} = useServices();
  const reportError = useCallback(
    () => dispatch(sharePreparationFailed()),
    [dispatch],
  );

  if (hasFailed) {
    return (
      <EmptyState
        icon={FileX}
        isError
        message={strings.sharePage.prepareFailed}
        title={strings.sharePage.prepareFailedTitle}>
        <Button label={strings.common.tryAgain} onPress={onRetry} />
      </EmptyState>
    );
  }
  if (!path) {
    return <LoadingState message={strings.sharePage.preparing} />;
  }
  return (
    <View
      accessible
      aria-label={strings.sharePage.preview}
      role="img"
      style={styles.pdfFrame}>
      <PdfPreview onError={reportError} path={path} style={styles.pdf} />
    </View>
  );
}

function ScopeChoices({markups, selectedScope}) {
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const teamOnlyCount = filterSharedMarkups(
    markups,
    selectedScope,
    userId,
  ).filter(markup => markup.visibility === Visibility.TEAM).length;

  return (
    <>
      <View aria-label={strings.sharePage.scope} role="radiogroup">
        <Text color={colors.secondaryText} variant="caption" weight="medium">
          {strings.sharePage.scope}
        </Text>
        {Object.entries(strings.sharePage.scopes).map(([scope, label]) => (
          <Touchable
            aria-checked={scope === selectedScope}
            aria-label={label}
            key={scope}
            onPress={() => dispatch(shareScopeChanged(scope))}
            role="radio"
            style={styles.choice}>
            <View
              style={[
                styles.radio,
                scope === selectedScope && styles.checkedRadio,
              ]}
            />
            <Text style={styles.choiceLabel}>{label}</Text>
            <Text color={colors.secondaryText} variant="caption">
              {formatNumber(filterSharedMarkups(markups, scope, userId).length)}
            </Text>
          </Touchable>
        ))}
      </View>
      {teamOnlyCount > 0 && (
        <Banner
          icon={EyeOff}
          message={strings.sharePage.teamOnlyWarning(teamOnlyCount)}
          tone="warning"
        />
      )}
    </>
  );
}

export function SharePageDialog() {
  const dispatch = useDispatch();
  const {isNarrow} = useWindowLayout();
  const {subject, scope, path, hasFailed} = useSelector(selectSharePage);
  const cancelShare = () => dispatch(shareCancelled());

  return (
    subject && (
      <Dialog
        actions={
          <>
            <Button label={strings.common.cancel} onPress={cancelShare} />
            <Button
              icon={Share}
              isDisabled={!path}
              label={strings.sharePage.share}
              onPress={() => dispatch(shareConfirmed())}
              variant="accent"
            />
          </>
        }
        maxWidth={780}
        message={getSharedFileName(subject.exhibit, subject.page)}
        onDismiss={cancelShare}
        title={strings.sharePage.title}>
        <View style={isNarrow ? styles.column : styles.row}>
          <View
            style={[
              styles.preview,
              isNarrow ? styles.shortPreview : styles.tallPreview,
            ]}>
            <Preview
              hasFailed={hasFailed}
              onRetry={() => dispatch(shareScopeChanged(scope))}
              path={path}
            />
          </View>
          <View style={[styles.column, !isNarrow && styles.sidebar]}>
            <ScopeChoices markups={subject.markups} selectedScope={scope} />
            <Text color={colors.secondaryText} variant="caption">
              {strings.sharePage.contents}
            </Text>
          </View>
        </View>
      </Dialog>
    )
  );
}
