import {useMemo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {ChipGroup} from 'common/ChipGroup/ChipGroup';
import {listPrefixes, PartyFilter} from 'domain/exhibitFilter';
import strings from 'localization/strings';
import {selectExhibits} from 'store/matter/selectors';
import styles from './styles';

/** Chooses a party filter for `matchesPartyFilter`. */
export function PartyFilterChips({value, onChange, includesBriefs = true}) {
  const exhibits = useSelector(selectExhibits);
  const options = useMemo(() => {
    const {all, briefs} = strings.viewer.exhibits;
    const hasBriefs =
      includesBriefs && exhibits.some(({kind}) => kind === 'brief');
    return [
      {value: PartyFilter.ALL, label: all},
      ...listPrefixes(exhibits).map(prefix => ({value: prefix, label: prefix})),
      ...(hasBriefs ? [{value: PartyFilter.BRIEFS, label: briefs}] : []),
    ];
  }, [exhibits, includesBriefs]);
  return (
    <View style={styles.chips}>
      <ChipGroup
        label={strings.viewer.exhibits.partyFilter}
        onChange={onChange}
        options={options}
        value={value}
      />
    </View>
  );
}
