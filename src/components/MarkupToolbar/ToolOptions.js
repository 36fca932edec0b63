import Trash from 'lucide-react-native/icons/trash';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from 'common/Button/Button';
import {Popover} from 'common/Popover/Popover';
import {SwitchRow} from 'common/SwitchRow/SwitchRow';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import strings from 'localization/strings';
import {
  selectAreColleaguesHidden,
  selectMarkedPages,
  selectOwnMarkups,
} from 'store/markup/selectors';
import {
  colleaguesHiddenChanged,
  markupsDeleteRequested,
} from 'store/markup/slice';
import {
  fingerDrawingChanged,
  selectIsFingerDrawingEnabled,
} from 'store/stylus/slice';
import {selectToolSettings, toolSettingChanged} from 'store/toolSettings/slice';
import {selectLocation} from 'store/viewer/selectors';
import {toolSelected} from 'store/viewer/slice';
import {selectUserId} from 'store/workspace/slice';
import {colors} from 'theme/colors';
import {markupStyles} from 'theme/markupStyles';

import styles from './styles';

/** A width sample is as thick as the stroke on a page that is this many points wide. */
const SAMPLE_PAGE_WIDTH = {pen: 1200, highlighter: 520};

function ChoiceRow({
  label,
  choices,
  choiceLabels,
  selectedName,
  onSelect,
  renderSample,
  choiceStyle,
}) {
  return (
    <View aria-label={label} role="radiogroup" style={styles.choiceGroup}>
      <Text color={colors.secondaryText} variant="caption" weight="medium">
        {label}
      </Text>
      <View style={styles.choices}>
        {Object.entries(choices).map(([name, value]) => (
          <Touchable
            aria-checked={name === selectedName}
            aria-label={choiceLabels[name]}
            key={name}
            onPress={() => onSelect(name)}
            role="radio"
            style={[
              styles.choice,
              choiceStyle,
              name === selectedName && styles.selectedChoice,
            ]}>
            {renderSample(value)}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

function StyleChoices({tool}) {
  const dispatch = useDispatch();
  const settings = useSelector(state => selectToolSettings(state)[tool]);
  const {colors: toolColors, widths} = markupStyles[tool];

  const changeSetting = changes => {
    dispatch(toolSettingChanged({tool, ...changes}));
    dispatch(toolSelected(tool));
  };

  return (
    <>
      <ChoiceRow
        choiceLabels={strings.markup.colors}
        choices={toolColors}
        choiceStyle={styles.colorChoice}
        label={strings.markup.colorOf[tool]}
        onSelect={colour => changeSetting({colour})}
        renderSample={backgroundColor => (
          <View style={[styles.swatch, {backgroundColor}]} />
        )}
        selectedName={settings.colour}
      />
      <ChoiceRow
        choiceLabels={strings.markup.widths}
        choices={widths}
        choiceStyle={styles.widthChoice}
        label={strings.markup.widthOf[tool]}
        onSelect={width => changeSetting({width})}
        renderSample={width => (
          <View
            style={[
              styles.widthSample,
              {
                height: width * SAMPLE_PAGE_WIDTH[tool],
                backgroundColor: toolColors[settings.colour],
              },
            ]}
          />
        )}
        selectedName={settings.width}
      />
    </>
  );
}

const selectHasColleagueMarkups = state =>
  selectMarkedPages(state).some(
    ({authorId}) => authorId !== selectUserId(state),
  );

export function ToolOptions({tool, anchorRef, onClose}) {
  const dispatch = useDispatch();
  const location = useSelector(selectLocation);
  const isFingerDrawingEnabled = useSelector(selectIsFingerDrawingEnabled);
  const areColleaguesHidden = useSelector(selectAreColleaguesHidden);
  const hasColleagueMarkups = useSelector(selectHasColleagueMarkups);
  const ownMarkups = useSelector(selectOwnMarkups);

  return (
    <Popover
      anchorRef={anchorRef}
      label={strings.markup.options}
      onClose={onClose}
      style={styles.options}>
      <StyleChoices tool={tool} />
      <View style={styles.switches}>
        <SwitchRow
          description={strings.markup.fingerDrawingHint}
          label={strings.markup.fingerDrawing}
          onChange={isEnabled => dispatch(fingerDrawingChanged(isEnabled))}
          value={isFingerDrawingEnabled}
        />
        {hasColleagueMarkups && (
          <SwitchRow
            description={strings.markup.showColleaguesHint}
            label={strings.markup.showColleagues}
            onChange={areShown => dispatch(colleaguesHiddenChanged(!areShown))}
            value={!areColleaguesHidden}
          />
        )}
      </View>
      <Button
        icon={Trash}
        isDisabled={ownMarkups.length === 0}
        label={strings.markup.clearPage}
        onPress={() => {
          onClose();
          dispatch(markupsDeleteRequested({...location, markups: ownMarkups}));
        }}
      />
    </Popover>
  );
}
