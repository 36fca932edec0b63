import {useNavigation, useRoute} from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Rail} from 'common/Rail/Rail';
import {RailItem} from 'common/Rail/RailItem';
import {Text} from 'common/Text/Text';
import {useWindowLayout} from 'hooks/useWindowLayout';
import strings from 'localization/strings';
import {Routes} from 'navigation/routes';
import {colors} from 'theme/colors';
import styles from './styles';

function RouteItem({routeName, icon, label}) {
  const navigation = useNavigation();
  const route = useRoute();
  return (
    <RailItem
      icon={icon}
      isActive={route.name === routeName}
      label={label}
      onPress={() => navigation.navigate(routeName, undefined, {pop: true})}
    />
  );
}

/** The frame of Matters, Download and Settings: their rail, a heading, and scrolling `children`. */
export function HomeLayout({title, subtitle, actions, children}) {
  const {isNarrow} = useWindowLayout();
  const subtitleText = <Text color={colors.secondaryText}>{subtitle}</Text>;
  return (
    <View style={styles.screen}>
      <Rail
        footer={
          <RouteItem
            icon={Settings}
            label={strings.app.settings}
            routeName={Routes.SETTINGS}
          />
        }>
        <RouteItem
          icon={LayoutGrid}
          label={strings.matter.matters}
          routeName={Routes.MATTERS}
        />
        <RouteItem
          icon={CloudDownload}
          label={strings.app.download}
          routeName={Routes.DOWNLOAD}
        />
      </Rail>
      <SafeAreaView edges={['top', 'right', 'bottom']} style={styles.body}>
        <ScrollView
          contentContainerStyle={[
            styles.content,
            isNarrow && styles.narrowContent,
          ]}
          keyboardShouldPersistTaps="handled">
          <View style={styles.headerBlock}>
            <View style={styles.header}>
              <View style={styles.heading}>
                <Text role="heading" variant="display">
                  {title}
                </Text>
                {!isNarrow && subtitleText}
              </View>
              {actions && <View style={styles.actions}>{actions}</View>}
            </View>
            {isNarrow && subtitleText}
          </View>
          {children}
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}
