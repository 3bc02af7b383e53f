import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  type Role,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import Button from '@app/components/Button';
import Text from '@app/components/Text';
import { useAppDispatch } from '@app/redux';
import { SPACING } from '@app/theme';

import type { OptionListProps } from '../../hooks/useSearchCombobox';
import { recentSearchesCleared } from '../../slice';
import OptionRow from './OptionRow';

// The phones have no listbox role.
const LIST_ROLE = (Platform.OS === 'web' ? 'listbox' : 'list') as Role;

export default function OptionList({
  id,
  options,
  activeIndex,
  onSelect,
}: OptionListProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const dispatch = useAppDispatch();
  const isHistory = options[0]?.type === 'recent';

  if (options.length === 0) {
    return (
      <Text variant="callout" color="secondaryText" style={styles.hint}>
        {t('suggestions.hint')}
      </Text>
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    >
      {isHistory && (
        <View style={styles.header}>
          <Text variant="callout" weight="semibold">
            {t('suggestions.recent')}
          </Text>
          <Button
            variant="plain"
            size="small"
            label={t('common:actions.clear')}
            onPress={() => dispatch(recentSearchesCleared())}
          />
        </View>
      )}
      <View
        id={id}
        role={LIST_ROLE}
        aria-label={t(isHistory ? 'suggestions.recent' : 'suggestions.title')}
      >
        {options.map((option, index) => (
          <OptionRow
            key={index}
            id={`${id}-${index}`}
            option={option}
            isActive={index === activeIndex}
            onSelect={onSelect}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACING.lg },
  content: { paddingVertical: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
});
