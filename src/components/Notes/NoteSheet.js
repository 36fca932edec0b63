import Check from 'lucide-react-native/icons/check';
import PenOff from 'lucide-react-native/icons/pen-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Banner} from 'common/Banner/Banner';
import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {Icon} from 'common/Icon/Icon';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {Text} from 'common/Text/Text';
import {TextField} from 'common/TextField/TextField';
import {AuthorAvatar} from 'components/Markup/AuthorAvatar';
import {useAuthorName} from 'components/Markup/useAuthorName';
import {MAX_NOTE_LENGTH} from 'domain/markup/content';
import {formatRecentDate} from 'localization/format';
import strings from 'localization/strings';
import {sheetClosed} from 'store/layout/slice';
import {selectReadOnlyReason} from 'store/matter/selectors';
import {
  noteChanged,
  notesReloadRequested,
  selectNote,
  selectNotes,
  selectNotesStatus,
} from 'store/notes/slice';
import {selectHasWriteFailed} from 'store/pendingWrites/slice';
import {selectOpenExhibit} from 'store/viewer/selectors';
import {selectUserId} from 'store/workspace/slice';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

import styles from './styles';

function SaveStatus({hasFailed}) {
  const color = hasFailed ? colors.error : colors.success;
  return (
    <View role="status" style={styles.saveStatus}>
      <Icon
        color={color}
        icon={hasFailed ? TriangleAlert : Check}
        size={sizes.smallIcon}
      />
      <Text color={color} variant="caption" weight="medium">
        {hasFailed ? strings.notes.notSaved : strings.notes.saved}
      </Text>
    </View>
  );
}

function ReadOnlyStatus() {
  return (
    <View style={styles.saveStatus}>
      <Icon color={colors.secondaryText} icon={PenOff} size={sizes.smallIcon} />
      <Text color={colors.secondaryText} variant="caption" weight="medium">
        {strings.notes.readOnly}
      </Text>
    </View>
  );
}

function ColleagueNote({note}) {
  const authorName = useAuthorName()(note.authorId);
  return (
    <View style={styles.colleagueNote}>
      <View style={styles.byline}>
        <AuthorAvatar name={authorName} />
        <Text
          numberOfLines={1}
          style={styles.flexible}
          variant="caption"
          weight="medium">
          {authorName}
        </Text>
        <Text color={colors.secondaryText} variant="caption">
          {formatRecentDate(note.updatedAt)}
        </Text>
      </View>
      <Text selectable>{note.body}</Text>
    </View>
  );
}

function NoteEditor({exhibitId}) {
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const isReadOnly = useSelector(selectReadOnlyReason) !== null;
  const hasWriteFailed = useSelector(selectHasWriteFailed);
  const body = useSelector(
    state => selectNote(state, exhibitId, userId)?.body ?? '',
  );
  const colleagueNotes = useSelector(selectNotes).filter(
    note => note.exhibitId === exhibitId && note.authorId !== userId,
  );

  return (
    <>
      <TextField
        error={
          body.length >= MAX_NOTE_LENGTH &&
          strings.notes.tooLong(MAX_NOTE_LENGTH)
        }
        inputStyle={styles.noteInput}
        isLabelHidden
        label={strings.notes.ownNote}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        onChangeText={text => dispatch(noteChanged({exhibitId, body: text}))}
        placeholder={
          isReadOnly ? strings.notes.noNote : strings.notes.placeholder
        }
        value={body}
      />
      <View style={styles.byline}>
        <Text
          color={colors.secondaryText}
          style={styles.flexible}
          variant="caption">
          {strings.notes.neverPresented}
        </Text>
        {isReadOnly && !hasWriteFailed ? (
          <ReadOnlyStatus />
        ) : (
          body !== '' && <SaveStatus hasFailed={hasWriteFailed} />
        )}
      </View>
      {colleagueNotes.map(note => (
        <ColleagueNote key={note.id} note={note} />
      ))}
    </>
  );
}

/** The user's note on the open exhibit, saved at every key, above those of colleagues. */
export function NoteSheet() {
  const dispatch = useDispatch();
  const exhibit = useSelector(selectOpenExhibit);
  const status = useSelector(selectNotesStatus);

  return (
    <BottomSheet
      onClose={() => dispatch(sheetClosed())}
      title={strings.notes.sheetTitle(exhibit)}>
      {status === 'loading' && <LoadingState message={strings.notes.loading} />}
      {status === 'failed' && (
        <Banner
          actionLabel={strings.common.tryAgain}
          icon={TriangleAlert}
          message={strings.notes.loadFailed}
          onAction={() => dispatch(notesReloadRequested())}
          tone="error"
        />
      )}
      {status === 'ready' && (
        <NoteEditor exhibitId={exhibit.id} key={exhibit.id} />
      )}
    </BottomSheet>
  );
}
