import {ScrollView, View} from 'react-native';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {colors} from 'theme/colors';
import styles, {CHIP_GAP} from './styles';

/**
 * A scrolling row of chips of which one is selected.
 * @param {{label: string, options: {value: *, label: string}[], value: *, onChange: Function}} props
 */
export function ChipGroup({label, options, value, onChange}) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}>
      <View aria-label={label} role="radiogroup" style={styles.row}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              aria-checked={isSelected}
              hitSlop={CHIP_GAP / 2}
              key={String(option.value)}
              onPress={() => onChange(option.value)}
              role="radio"
              style={styles.target}>
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text
                  color={isSelected ? colors.white : colors.text}
                  variant="caption"
                  weight="medium">
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
