import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import BareInput, { type BareInputProps } from '@app/components/BareInput';
import { useFieldStyles } from '@app/components/FieldFrame';
import Icon from '@app/components/Icon';
import IconButton from '@app/components/IconButton';
import { useFocusState } from '@app/hooks/useFocusState';
import { createThemedStyles, MIN_TARGET_SIZE } from '@app/theme';

export interface SearchInputProps extends BareInputProps {
  label: string;
  onClear: () => void;
}

export default function SearchInput({
  label,
  onClear,
  ...inputProps
}: SearchInputProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, focusHandlers] = useFocusState(inputProps);

  return (
    <View
      style={[
        fieldStyles.box,
        styles.box,
        isFocused ? fieldStyles.focusedBox : styles.idleBox,
      ]}
    >
      <Icon name="magnify" color="secondaryText" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        {...focusHandlers}
      />
      {!!inputProps.value && (
        <IconButton
          icon="close-circle"
          size={18}
          color="secondaryText"
          label={t('actions.clear')}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: { minHeight: MIN_TARGET_SIZE, paddingRight: 0 },
  idleBox: { borderColor: colors.fill, backgroundColor: colors.fill },
}));
