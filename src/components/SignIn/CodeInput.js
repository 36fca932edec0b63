import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {Text} from 'common/Text/Text';
import {CODE_LENGTH, extractCode} from 'domain/account';
import strings from 'localization/strings';
import styles from './styles';

/** One box for each digit, under a single invisible field, so that paste and autofill work. */
export function CodeInput({code, isInvalid, isDisabled, onChange, onSubmit}) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalidBox,
              isFocused &&
                !isDisabled &&
                index === activeIndex &&
                styles.activeBox,
              isDisabled && styles.disabledBox,
            ]}>
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={strings.account.code}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        onBlur={() => setIsFocused(false)}
        onChangeText={text => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onSubmitEditing={onSubmit}
        readOnly={isDisabled}
        style={styles.codeField}
        value={code}
      />
    </View>
  );
}
