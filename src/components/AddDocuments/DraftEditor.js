import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {ChipGroup} from 'common/ChipGroup/ChipGroup';
import {Text} from 'common/Text/Text';
import {TextField} from 'common/TextField/TextField';
import {BUNDLE_LIMITS} from 'domain/manifest';
import strings from 'localization/strings';
import {
  draftEdited,
  draftLeftOut,
  draftSelected,
  selectLateDocuments,
} from 'store/lateDocuments/slice';
import {colors} from 'theme/colors';
import {DraftPreview} from './DraftPreview';
import styles from './styles';

const text = strings.lateDocuments;

const KIND_OPTIONS = Object.entries(text.kinds).map(([value, label]) => ({
  value,
  label,
}));

function DraftFields({draft}) {
  const dispatch = useDispatch();
  const getError = field => text.errors[field][draft.errors?.[field]];
  const getFieldProps = field => ({
    value: draft[field],
    error: getError(field),
    onChangeText: value => dispatch(draftEdited({field, value})),
  });
  return (
    <View style={styles.fields}>
      <Text numberOfLines={2} weight="semibold">
        {draft.fileName}
      </Text>
      <View>
        <Text variant="caption" weight="medium">
          {text.kind}
        </Text>
        <ChipGroup
          label={text.kind}
          onChange={value => dispatch(draftEdited({field: 'kind', value}))}
          options={KIND_OPTIONS}
          value={draft.kind}
        />
        {getError('kind') && (
          <Text color={colors.error} role="alert" variant="caption">
            {getError('kind')}
          </Text>
        )}
      </View>
      <TextField
        label={text.title}
        maxLength={BUNDLE_LIMITS.titleLength}
        {...getFieldProps('title')}
      />
      <View style={styles.fieldRow}>
        {draft.kind === 'exhibit' && (
          <TextField
            autoCapitalize="characters"
            autoCorrect={false}
            label={text.label}
            placeholder={text.labelExample}
            style={styles.labelField}
            {...getFieldProps('labelText')}
          />
        )}
        <TextField
          autoCorrect={false}
          label={text.date}
          placeholder={text.dateExample}
          style={styles.dateField}
          {...getFieldProps('dateText')}
        />
      </View>
    </View>
  );
}

/** Edits one of `drafts` at a time, so that a single preview is mounted however many were picked. */
export function DraftEditor({drafts}) {
  const dispatch = useDispatch();
  const {selectedIndex} = useSelector(selectLateDocuments);
  const draft = drafts[selectedIndex];
  return (
    <>
      {drafts.length > 1 && (
        <View style={styles.tabs}>
          <View style={styles.tabList}>
            <ChipGroup
              label={text.documents}
              onChange={index => dispatch(draftSelected(index))}
              options={drafts.map((item, index) => ({
                value: index,
                label: text.documentTab(item, index + 1),
              }))}
              value={selectedIndex}
            />
          </View>
          <Button
            icon={X}
            label={text.leaveOut}
            onPress={() => dispatch(draftLeftOut())}
            style={styles.leaveOutButton}
            variant="plain"
          />
        </View>
      )}
      <View key={draft.path} style={styles.editor}>
        <DraftPreview draft={draft} />
        <DraftFields draft={draft} />
      </View>
    </>
  );
}
