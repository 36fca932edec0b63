import Crosshair from 'lucide-react-native/icons/crosshair';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hand from 'lucide-react-native/icons/hand';
import Highlighter from 'lucide-react-native/icons/highlighter';
import PenLine from 'lucide-react-native/icons/pen-line';
import Redo2 from 'lucide-react-native/icons/redo-2';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {Circle, Svg} from 'react-native-svg';
import {useDispatch, useSelector} from 'react-redux';

import {IconButton} from 'common/IconButton/IconButton';
import {Visibility} from 'domain/markup/content';
import strings from 'localization/strings';
import {selectHistory} from 'store/markup/selectors';
import {
  redoRequested,
  undoRequested,
  visibilityOverridden,
} from 'store/markup/slice';
import {selectNextVisibility} from 'store/markup/visibility';
import {toastShown} from 'store/toast/slice';
import {selectToolSettings} from 'store/toolSettings/slice';
import {selectActiveTool, selectLocation} from 'store/viewer/selectors';
import {toolSelected} from 'store/viewer/slice';
import {colors} from 'theme/colors';
import {markupStyles} from 'theme/markupStyles';

import styles from './styles';
import {ToolOptions} from './ToolOptions';

const TOOLS = [
  {name: 'hand', icon: Hand},
  {name: 'highlighter', icon: Highlighter, hasOptions: true},
  {name: 'pen', icon: PenLine, hasOptions: true},
  {name: 'eraser', icon: Eraser, hasOptions: true},
  {name: 'pointer', icon: Crosshair},
  {name: 'callOut', icon: ScanSearch},
];

function SwatchIcon({color}) {
  return (
    <Svg aria-hidden height={24} width={24}>
      <Circle cx={12} cy={12} fill={color} r={11} />
    </Svg>
  );
}

function VisibilityButton() {
  const dispatch = useDispatch();
  const visibility = useSelector(selectNextVisibility);
  const isForTribunal = visibility === Visibility.TRIBUNAL;

  const toggleVisibility = () => {
    const nextVisibility = isForTribunal
      ? Visibility.TEAM
      : Visibility.TRIBUNAL;
    dispatch(visibilityOverridden(nextVisibility));
    dispatch(
      toastShown({message: strings.markup.visibilityChanged[nextVisibility]}),
    );
  };

  return (
    <IconButton
      color={isForTribunal ? colors.white : colors.text}
      icon={isForTribunal ? Eye : EyeOff}
      label={strings.markup.nextMarking[visibility]}
      onPress={toggleVisibility}
      style={isForTribunal && styles.tribunalButton}
    />
  );
}

function HistoryButtons() {
  const dispatch = useDispatch();
  const location = useSelector(selectLocation);
  const {undo, redo} = useSelector(state => selectHistory(state, location));

  return (
    <>
      <IconButton
        icon={Undo2}
        isDisabled={undo.length === 0}
        label={strings.common.undo}
        onPress={() => dispatch(undoRequested(location))}
      />
      <IconButton
        icon={Redo2}
        isDisabled={redo.length === 0}
        label={strings.markup.redo}
        onPress={() => dispatch(redoRequested(location))}
      />
    </>
  );
}

/** A second tap on the active tool opens its options, as the color button does. */
export function MarkupToolbar() {
  const dispatch = useDispatch();
  const anchorRef = useRef(null);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const activeTool = useSelector(selectActiveTool);
  const drawingTool = activeTool === 'highlighter' ? 'highlighter' : 'pen';
  const colorName = useSelector(
    state => selectToolSettings(state)[drawingTool].colour,
  );

  return (
    <View
      aria-label={strings.markup.toolbar}
      role="toolbar"
      style={styles.toolbar}>
      <View collapsable={false} ref={anchorRef} style={styles.optionsAnchor} />
      <ScrollView
        bounces={false}
        contentContainerStyle={styles.buttons}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}>
        {TOOLS.map(({name, icon, hasOptions}) => {
          const isActive = name === activeTool;
          return (
            <IconButton
              accessibilityState={{selected: isActive}}
              aria-pressed={isActive}
              icon={icon}
              key={name}
              label={strings.markup.tools[name]}
              onPress={() =>
                isActive && hasOptions
                  ? setAreOptionsOpen(true)
                  : dispatch(toolSelected(name))
              }
              variant={isActive ? 'navy' : 'plain'}
            />
          );
        })}
        <View style={styles.divider} />
        <IconButton
          aria-expanded={areOptionsOpen}
          color={markupStyles[drawingTool].colors[colorName]}
          icon={SwatchIcon}
          label={strings.markup.options}
          onPress={() => setAreOptionsOpen(true)}
        />
        <VisibilityButton />
        <HistoryButtons />
      </ScrollView>
      {areOptionsOpen && (
        <ToolOptions
          anchorRef={anchorRef}
          onClose={() => setAreOptionsOpen(false)}
          tool={drawingTool}
        />
      )}
    </View>
  );
}
