import {
  type ReactElement,
  type SyntheticEvent,
  useSyncExternalStore,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import SearchInput from '@app/components/SearchInput';
import { navigationRef, type ScreenParamList } from '@app/navigation';
import { createThemedStyles, FLOATING_SHADOW, RADIUS } from '@app/theme';

import { useSearchCombobox } from '../hooks/useSearchCombobox';
import { getParam, parseRouteParams } from '../utils/listingParams';
import OptionList from './suggestions/OptionList';

const DROPDOWN_TOP = 52;

// A mouse press would blur the input, and so close the dropdown before the click.
const KEEP_FOCUS_PROPS = {
  onMouseDown: (event: SyntheticEvent) => event.preventDefault(),
};

function subscribeToNavigation(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

function getSubmittedText(): string {
  const route = navigationRef.isReady()
    ? navigationRef.getCurrentRoute()
    : undefined;
  return (
    getParam(
      parseRouteParams(route?.params as ScreenParamList['Search']),
      'q',
    ) ?? ''
  );
}

/** The site header's search input, with its options in a dropdown. */
export default function SearchBox(): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const submittedText = useSyncExternalStore(
    subscribeToNavigation,
    getSubmittedText,
  );
  const { isOpen, hideOptions, inputProps, listProps } =
    useSearchCombobox(submittedText);

  return (
    <View style={styles.box}>
      <SearchInput {...inputProps} onBlur={hideOptions} />
      {isOpen && (
        <View
          {...KEEP_FOCUS_PROPS}
          style={[styles.dropdown, { maxHeight: height - 2 * DROPDOWN_TOP }]}
        >
          <OptionList {...listProps} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: { flex: 1 },
  dropdown: {
    position: 'absolute',
    top: DROPDOWN_TOP,
    left: 0,
    width: '100%',
    minWidth: 480,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
}));
