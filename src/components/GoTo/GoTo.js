import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import {useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {TextField} from 'common/TextField/TextField';
import {resolveGoTo} from 'domain/goToTarget';
import {NavigationCause} from 'domain/navigationCause';
import {useChangeEffect} from 'hooks/useChangeEffect';
import strings from 'localization/strings';
import {selectExhibits} from 'store/matter/selectors';
import {selectGoToFocusCount, selectOpenExhibit} from 'store/viewer/selectors';
import {pageRequested} from 'store/viewer/slice';
import {Suggestions} from './Suggestions';

export function GoTo({style}) {
  const dispatch = useDispatch();
  const exhibits = useSelector(selectExhibits);
  const openExhibit = useSelector(selectOpenExhibit);
  const focusCount = useSelector(selectGoToFocusCount);
  const anchorRef = useRef(null);
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const [isListOpen, setIsListOpen] = useState(false);
  const [wasRefused, setWasRefused] = useState(false);
  const result = useMemo(
    () => (text.trim() ? resolveGoTo(text, {exhibits, openExhibit}) : null),
    [text, exhibits, openExhibit],
  );

  useChangeEffect(focusCount, () => inputRef.current.focus());

  const changeText = newText => {
    setText(newText);
    setIsListOpen(true);
    setWasRefused(false);
  };
  // The field gives up the focus, so that a clicker's keys turn pages again.
  const finish = () => {
    changeText('');
    inputRef.current.blur();
  };
  const openTarget = ({exhibit, page}) => {
    const cause = NavigationCause.GO_TO;
    finish();
    dispatch(pageRequested({exhibitId: exhibit.id, page, cause}));
  };
  const submit = () => {
    if (!result) {
      finish();
    } else if (result.target) {
      openTarget(result.target);
    } else {
      setIsListOpen(true);
      setWasRefused(true);
    }
  };

  return (
    <View collapsable={false} ref={anchorRef} style={style}>
      <TextField
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        blurOnSubmit={false}
        icon={CornerDownRight}
        isClearable
        isLabelHidden
        label={strings.viewer.goTo.label}
        onChangeText={changeText}
        onFocus={() => setIsListOpen(true)}
        onKeyPress={event => event.nativeEvent.key === 'Escape' && finish()}
        onSubmitEditing={submit}
        placeholder={strings.viewer.goTo.placeholder}
        ref={inputRef}
        returnKeyType="go"
        value={text}
      />
      {result && isListOpen && (
        <Suggestions
          anchorRef={anchorRef}
          onDismiss={() => {
            setIsListOpen(false);
            inputRef.current.blur();
          }}
          onSelect={openTarget}
          result={result}
          wasRefused={wasRefused}
        />
      )}
    </View>
  );
}
