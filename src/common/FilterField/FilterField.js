import ListFilter from 'lucide-react-native/icons/list-filter';
import {TextField} from 'common/TextField/TextField';

/** The field above a list that narrows it as the user types. `label` is also its placeholder. */
export function FilterField({label, value, onChangeText}) {
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      icon={ListFilter}
      isClearable
      isLabelHidden
      label={label}
      onChangeText={onChangeText}
      placeholder={label}
      returnKeyType="done"
      value={value}
    />
  );
}
