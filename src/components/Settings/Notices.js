import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import notices from 'assets/notices.json';
import {Badge} from 'common/Badge/Badge';
import {Button} from 'common/Button/Button';
import {Dialog} from 'common/Dialog/Dialog';
import {IconButton} from 'common/IconButton/IconButton';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import strings from 'localization/strings';
import {colors} from 'theme/colors';
import {SettingsDivider} from './SettingsCard';
import styles from './styles';

function NoticeDialog({notice, onClose}) {
  return (
    <Dialog
      actions={<Button label={strings.common.close} onPress={onClose} />}
      maxWidth={680}
      onDismiss={onClose}
      overline={notice.licence}
      title={notice.name}>
      <Text selectable variant="caption">
        {notices.texts[notice.textIndex] ??
          strings.settings.noLicenceText(notice.licence)}
      </Text>
    </Dialog>
  );
}

/** Lists the output of `npm run generate:notices`. */
export function Notices() {
  const navigation = useNavigation();
  const [openNotice, setOpenNotice] = useState(null);
  return (
    <SafeAreaView style={styles.noticesScreen}>
      <View style={styles.noticesHeader}>
        <IconButton
          icon={ArrowLeft}
          label={strings.settings.backToSettings}
          onPress={() => navigation.goBack()}
          variant="outline"
        />
        <View style={styles.rowText}>
          <Text role="heading" variant="title">
            {strings.settings.notices}
          </Text>
          <Text color={colors.secondaryText}>
            {strings.settings.noticesHelp}
          </Text>
        </View>
      </View>
      <FlatList
        ItemSeparatorComponent={SettingsDivider}
        data={notices.packages}
        initialNumToRender={24}
        keyExtractor={notice => `${notice.name} ${notice.textIndex}`}
        renderItem={({item: notice}) => (
          <Touchable
            onPress={() => setOpenNotice(notice)}
            style={styles.noticeRow}>
            <Text style={styles.rowText}>{notice.name}</Text>
            <Badge style={styles.noticeBadge} text={notice.licence} />
          </Touchable>
        )}
        style={styles.noticeList}
      />
      {openNotice && (
        <NoticeDialog notice={openNotice} onClose={() => setOpenNotice(null)} />
      )}
    </SafeAreaView>
  );
}
