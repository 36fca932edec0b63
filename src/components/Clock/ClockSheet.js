import History from 'lucide-react-native/icons/history';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/IconButton/IconButton';
import {Text} from 'common/Text/Text';
import {useWindowLayout} from 'hooks/useWindowLayout';
import strings from 'localization/strings';
import {sheetClosed} from 'store/layout/slice';
import {selectParties} from 'store/matter/selectors';
import {colors} from 'theme/colors';
import {AllotmentsDialog} from './AllotmentsDialog';
import {PartyCard} from './PartyCard';
import styles from './styles';
import {TimeLogDialog} from './TimeLogDialog';

export function ClockSheet() {
  const dispatch = useDispatch();
  const {isNarrow} = useWindowLayout();
  const parties = useSelector(selectParties);
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const HeaderButton = isNarrow ? IconButton : Button;

  return (
    <BottomSheet
      headerActions={
        <>
          <HeaderButton
            icon={History}
            label={strings.clock.timeLog}
            onPress={() => setOpenDialog('timeLog')}
          />
          <HeaderButton
            icon={SlidersHorizontal}
            label={strings.clock.allotments}
            onPress={() => setOpenDialog('allotments')}
          />
        </>
      }
      onClose={() => dispatch(sheetClosed())}
      title={strings.clock.title}>
      {parties.length === 0 && (
        <Text color={colors.secondaryText}>{strings.clock.noParties}</Text>
      )}
      <View style={styles.cards}>
        {parties.map(party => (
          <PartyCard isNarrow={isNarrow} key={party.id} party={party} />
        ))}
      </View>
      {openDialog === 'timeLog' && <TimeLogDialog onClose={closeDialog} />}
      {openDialog === 'allotments' && (
        <AllotmentsDialog onClose={closeDialog} />
      )}
    </BottomSheet>
  );
}
