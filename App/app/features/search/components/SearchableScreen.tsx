import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '@app/components/IconButton';
import Screen, { type ScreenFrameProps } from '@app/components/Screen';
import SearchInput from '@app/components/SearchInput';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useContentFrame } from '@app/hooks/useContentFrame';
import { createThemedStyles, SPACING } from '@app/theme';

import { useDismissal } from '../hooks/useDismissal';
import { useSearchCombobox } from '../hooks/useSearchCombobox';
import OptionList from './suggestions/OptionList';

interface SearchableScreenProps extends Pick<
  ScreenFrameProps,
  'children' | 'isScrollable' | 'onRefresh'
> {
  submittedText?: string;
  leading?: ReactNode;
}

/** A screen under a search bar, whose options cover the content. A wide window has `SearchBox` instead. */
export default function SearchableScreen({
  submittedText = '',
  leading,
  ...screenProps
}: SearchableScreenProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { isWide } = useBreakpoint();
  const { gutter } = useContentFrame('wide');
  const { isOpen, resetInput, inputProps, listProps } =
    useSearchCombobox(submittedText);
  useDismissal(isOpen, resetInput);

  return (
    <Screen
      {...screenProps}
      maxWidth="wide"
      header={
        !isWide && (
          <View style={[styles.bar, { paddingHorizontal: gutter }]}>
            {isOpen ? (
              <IconButton
                icon="arrow-left"
                label={t('actions.cancel')}
                onPress={resetInput}
              />
            ) : (
              leading
            )}
            <View style={styles.input}>
              <SearchInput {...inputProps} />
            </View>
          </View>
        )
      }
      overlay={!isWide && isOpen && <OptionList {...listProps} />}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  input: { flex: 1 },
}));
