import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Link from 'lucide-react-native/icons/link';
import {Fragment, useRef, useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Icon} from 'common/Icon/Icon';
import {IconButton} from 'common/IconButton/IconButton';
import {Popover} from 'common/Popover/Popover';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {ExhibitBadge} from 'components/ExhibitBadge/ExhibitBadge';
import {formatNumber} from 'localization/format';
import strings from 'localization/strings';
import {selectCitingPages} from 'store/citations/selectors';
import {citingPageRequested} from 'store/citations/slice';
import {selectExhibitsById} from 'store/matter/selectors';
import {selectOpenExhibit} from 'store/viewer/selectors';
import {colors} from 'theme/colors';
import styles from './styles';

function SourceHeading({source}) {
  return (
    <View style={styles.sourceHeading}>
      <ExhibitBadge exhibit={source} />
      <Text numberOfLines={2} style={styles.flexible} weight="medium">
        {source.title}
      </Text>
    </View>
  );
}

function CitingPageRow({source, page, targetPages, onPress}) {
  const citedPages = strings.citations.citedPages(targetPages);
  return (
    <Touchable
      aria-label={`${strings.common.pageName(source, page)}, ${citedPages}`}
      onPress={onPress}
      style={styles.citingPage}>
      <Text>{strings.citations.citingPage(page)}</Text>
      <Text
        color={colors.secondaryText}
        style={styles.flexible}
        variant="caption">
        {citedPages}
      </Text>
      <Icon color={colors.secondaryText} icon={ChevronRight} size={16} />
    </Touchable>
  );
}

function CitingPageList({citingPages, onSelect}) {
  const exhibitsById = useSelector(selectExhibitsById);
  return citingPages
    .filter(({sourceDocId}) => exhibitsById.has(sourceDocId))
    .map(({sourceDocId, page, targetPages}, index, rows) => {
      const source = exhibitsById.get(sourceDocId);
      return (
        <Fragment key={`${sourceDocId}/${page}`}>
          {sourceDocId !== rows[index - 1]?.sourceDocId && (
            <SourceHeading source={source} />
          )}
          <CitingPageRow
            onPress={() => onSelect({sourceDocId, page})}
            page={page}
            source={source}
            targetPages={targetPages}
          />
        </Fragment>
      );
    });
}

function CitedInButton({label, citingPages, isIconOnly}) {
  const dispatch = useDispatch();
  const anchorRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const {citedIn, citedInCount} = strings.citations;
  const openCitingPage = citingPage => {
    setIsOpen(false);
    dispatch(citingPageRequested({...citingPage, label}));
  };
  const buttonProps = {
    'aria-expanded': isOpen,
    'aria-label': citedInCount(citingPages.length),
    icon: Link,
    label: `${citedIn} (${formatNumber(citingPages.length)})`,
    onPress: () => setIsOpen(true),
    variant: 'outline',
  };
  return (
    <View collapsable={false} ref={anchorRef}>
      {isIconOnly ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button {...buttonProps} />
      )}
      {isOpen && (
        <Popover
          anchorRef={anchorRef}
          label={citedIn}
          onClose={() => setIsOpen(false)}
          style={styles.citedInList}>
          <Text role="heading" style={styles.citedInTitle} variant="heading">
            {citedInCount(citingPages.length)}
          </Text>
          <CitingPageList citingPages={citingPages} onSelect={openCitingPage} />
        </Popover>
      )}
    </View>
  );
}

/** Lists the pages that cite the open exhibit. It is hidden if there are none. */
export function CitedIn({isIconOnly}) {
  const {id, label} = useSelector(selectOpenExhibit);
  const citingPages = useSelector(state => selectCitingPages(state, id));
  return (
    citingPages.length > 0 && (
      <CitedInButton
        citingPages={citingPages}
        isIconOnly={isIconOnly}
        key={id}
        label={label}
      />
    )
  );
}
