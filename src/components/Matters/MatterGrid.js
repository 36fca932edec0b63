import {View} from 'react-native';
import {useWindowLayout} from 'hooks/useWindowLayout';
import {sizes} from 'theme/metrics';
import {MatterCard} from './MatterCard';
import styles from './styles';

const MIN_COLUMN_WIDTH = 340;

export function MatterGrid({matters}) {
  const {width} = useWindowLayout();
  const columnCount = Math.max(
    1,
    Math.floor((width - sizes.rail) / MIN_COLUMN_WIDTH),
  );
  const cellStyle = [
    styles.cell,
    columnCount > 1 && styles.cellInRow,
    {width: `${100 / columnCount}%`},
  ];
  return (
    <View role="list" style={styles.grid}>
      {matters.map(matter => (
        <View key={matter.id} role="listitem" style={cellStyle}>
          <MatterCard matter={matter} />
        </View>
      ))}
    </View>
  );
}
