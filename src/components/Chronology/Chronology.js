import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import {useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {MenuButton} from 'common/Menu/MenuButton';
import {Text} from 'common/Text/Text';
import {PartyFilterChips} from 'components/Exhibits/PartyFilterChips';
import {Panel} from 'components/Panel/Panel';
import {PanelList} from 'components/Panel/PanelList';
import {buildChronology, UNDATED} from 'domain/chronology';
import {matchesPartyFilter, PartyFilter} from 'domain/exhibitFilter';
import {formatNumber} from 'localization/format';
import strings from 'localization/strings';
import {selectExhibits} from 'store/matter/selectors';
import {colors} from 'theme/colors';
import {ChronologyRow} from './ChronologyRow';
import styles from './styles';

// A long jump lays out some 250 rows, which the list would otherwise keep mounted.
const MAX_RECYCLED_ROWS = 20;

const formatYear = year =>
  year === UNDATED ? strings.chronology.undated : year;
const getRowKey = row => row.exhibit?.id ?? row.year;
const getRowType = row => (row.exhibit ? 'exhibit' : 'header');

/** The sticky copy of a header is hidden from screen readers, which find the one in the list. */
function YearHeader({year, count, isSticky}) {
  return (
    <View
      aria-hidden={isSticky}
      style={styles.header}
      testID={isSticky ? 'sticky-year' : undefined}>
      <Text role="heading" variant="heading">
        {formatYear(year)}
      </Text>
      <View style={styles.headerRule} />
      <Text color={colors.secondaryText} variant="caption">
        {strings.chronology.exhibitCount(count)}
      </Text>
    </View>
  );
}

function renderRow({item, target}) {
  return item.exhibit ? (
    <ChronologyRow exhibit={item.exhibit} />
  ) : (
    <YearHeader
      count={item.count}
      isSticky={target === 'StickyHeader'}
      year={item.year}
    />
  );
}

export function Chronology() {
  const listRef = useRef(null);
  const documents = useSelector(selectExhibits);
  const [partyFilter, setPartyFilter] = useState(PartyFilter.ALL);
  const [isJumping, setIsJumping] = useState(false);
  const {rows, headers} = useMemo(
    () =>
      buildChronology(
        documents.filter(
          document =>
            document.kind === 'exhibit' &&
            matchesPartyFilter(document, partyFilter),
        ),
      ),
    [documents, partyFilter],
  );
  const hasExhibits = documents.some(({kind}) => kind === 'exhibit');
  const headerIndices = useMemo(
    () => headers.map(header => header.rowIndex),
    [headers],
  );

  // The list does not correct its estimated offsets during a jump, so a scroll then lands elsewhere.
  async function jumpToRow(index) {
    setIsJumping(true);
    await listRef.current.scrollToIndex({index});
    setIsJumping(false);
  }

  const yearItems = headers.map(({year, count, rowIndex}) => ({
    label: formatYear(year),
    description: strings.chronology.exhibitCount(count),
    onPress: () => jumpToRow(rowIndex),
  }));

  return (
    <Panel
      action={
        <MenuButton
          icon={CalendarSearch}
          isDisabled={headers.length === 0}
          items={yearItems}
          label={strings.chronology.jumpToYear}
        />
      }
      controls={
        hasExhibits && (
          <PartyFilterChips
            includesBriefs={false}
            onChange={setPartyFilter}
            value={partyFilter}
          />
        )
      }
      summary={formatNumber(rows.length - headers.length)}
      title={strings.matter.tabs.chronology}>
      {rows.length > 0 ? (
        <View
          collapsable={false}
          style={[styles.listFrame, isJumping && styles.untouchable]}>
          <PanelList
            contentContainerStyle={styles.list}
            data={rows}
            getItemType={getRowType}
            key={partyFilter}
            keyExtractor={getRowKey}
            maxItemsInRecyclePool={MAX_RECYCLED_ROWS}
            ref={listRef}
            renderItem={renderRow}
            stickyHeaderIndices={headerIndices}
            testID="chronology-list"
          />
        </View>
      ) : (
        <EmptyState
          icon={CalendarDays}
          message={strings.chronology.empty}
          title={strings.chronology.emptyTitle}
        />
      )}
    </Panel>
  );
}
