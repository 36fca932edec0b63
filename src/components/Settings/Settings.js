import {View} from 'react-native';
import {SignInNeededBanner} from 'components/Account/SignInNeededBanner';
import {HomeLayout} from 'components/HomeLayout/HomeLayout';
import {useWindowLayout} from 'hooks/useWindowLayout';
import strings from 'localization/strings';
import {AboutSection, PrivacySection} from './AboutSections';
import {AccountSection} from './AccountSection';
import {MattersSection} from './MattersSection';
import styles from './styles';

export function Settings() {
  const {isCompact} = useWindowLayout();
  return (
    <HomeLayout
      subtitle={strings.settings.subtitle}
      title={strings.app.settings}>
      <SignInNeededBanner />
      <View style={[styles.column, !isCompact && styles.columns]}>
        <View style={[styles.column, !isCompact && styles.mainColumn]}>
          <AccountSection />
          <MattersSection />
        </View>
        <View style={[styles.column, !isCompact && styles.sideColumn]}>
          <PrivacySection />
          <AboutSection />
        </View>
      </View>
    </HomeLayout>
  );
}
