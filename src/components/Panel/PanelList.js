import {FlashList} from '@shopify/flash-list';

const NO_POSITION_TRACKING = {disabled: true};

/** The virtualised list of a panel. It takes the props of FlashList. */
export function PanelList(props) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_POSITION_TRACKING}
      {...props}
    />
  );
}
