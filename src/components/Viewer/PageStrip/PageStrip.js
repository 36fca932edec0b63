import {useEffect, useMemo, useRef, useState} from 'react';
import {FlatList} from 'react-native';
import strings from 'localization/strings';
import styles, {ITEM_WIDTH, STRIP_PADDING} from './styles';
import {Thumbnail} from './Thumbnail';

function getItemLayout(_, index) {
  return {
    index,
    length: ITEM_WIDTH,
    offset: STRIP_PADDING + index * ITEM_WIDTH,
  };
}

export function PageStrip({exhibit, page}) {
  const listRef = useRef(null);
  const [width, setWidth] = useState(0);
  const pages = useMemo(
    () => Array.from({length: exhibit.pageCount}, (_, index) => index + 1),
    [exhibit.pageCount],
  );

  useEffect(() => {
    const {offset} = getItemLayout(null, page - 1);
    if (width > 0) {
      listRef.current.scrollToOffset({
        offset: Math.max(0, offset - (width - ITEM_WIDTH) / 2),
        animated: false,
      });
    }
  }, [page, width]);

  return (
    <FlatList
      aria-label={strings.viewer.pages}
      contentContainerStyle={styles.content}
      data={pages}
      extraData={page}
      getItemLayout={getItemLayout}
      horizontal
      initialNumToRender={1}
      keyboardShouldPersistTaps="handled"
      keyExtractor={String}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      ref={listRef}
      renderItem={({item}) => (
        <Thumbnail exhibit={exhibit} isOpen={item === page} page={item} />
      )}
      role="navigation"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      windowSize={2}
    />
  );
}
