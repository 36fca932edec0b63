import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useWindowLayout} from 'hooks/useWindowLayout';
import {colors} from 'theme/colors';
import styles from './styles';

export function SettingsSection({title, summary, children}) {
  return (
    <View style={styles.section}>
      <View style={styles.sectionHeader}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {summary && <Text color={colors.secondaryText}>{summary}</Text>}
      </View>
      {children}
    </View>
  );
}

export function SettingsCard({label, children}) {
  return (
    <View aria-label={label} role="group" style={styles.card}>
      {children}
    </View>
  );
}

export function SettingsDivider() {
  return <View style={styles.divider} />;
}

/** A title and description, with an optional icon before them and a control (`children`) after. */
export function SettingsRow({icon, title, description, children}) {
  const {isNarrow} = useWindowLayout();
  return (
    <View style={isNarrow ? styles.stackedRow : styles.row}>
      <View style={[styles.rowContent, !isNarrow && styles.wideRowContent]}>
        {icon && (
          <View style={styles.iconTile}>
            <Icon color={colors.navy} icon={icon} />
          </View>
        )}
        <View style={styles.rowText}>
          <Text weight={icon ? 'semibold' : 'medium'}>{title}</Text>
          {description && (
            <Text color={colors.secondaryText} variant="caption">
              {description}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

/** A SettingsRow that is a button as a whole, with `chevronIcon` at its end. */
export function SettingsButtonRow({
  icon,
  title,
  description,
  chevronIcon,
  ...touchableProps
}) {
  return (
    <Touchable style={styles.buttonRow} {...touchableProps}>
      <View style={styles.rowText}>
        <SettingsRow description={description} icon={icon} title={title} />
      </View>
      <Icon color={colors.secondaryText} icon={chevronIcon} />
    </Touchable>
  );
}
