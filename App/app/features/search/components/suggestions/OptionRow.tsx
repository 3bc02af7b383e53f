import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '@app/components/Icon';
import Price from '@app/components/Price';
import ProductImage from '@app/components/ProductImage';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useFormatItemCount } from '@app/features/catalog/hooks/useFormatItemCount';
import { createThemedStyles, MIN_TARGET_SIZE, SPACING } from '@app/theme';

import type { SearchOption } from '../../hooks/useSearchOptions';
import HighlightedText from './HighlightedText';

const OPTION_ICONS = {
  recent: 'history',
  typed: 'arrow-right',
  term: 'magnify',
  category: 'view-grid-outline',
  brand: 'tag-outline',
} as const;

interface OptionRowProps {
  id: string;
  option: SearchOption;
  isActive: boolean;
  onSelect: (option: SearchOption) => void;
}

function OptionRow({
  id,
  option,
  isActive,
  onSelect,
}: OptionRowProps): ReactElement {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const formatItemCount = useFormatItemCount();

  return (
    <Touchable
      id={id}
      role="option"
      aria-selected={isActive}
      tabIndex={-1}
      activeColor="fill"
      onPress={() => onSelect(option)}
      style={[styles.row, isActive && styles.activeRow]}
    >
      <View style={styles.leading}>
        {option.type === 'product' ? (
          <ProductImage url={option.product.images[0]} size={40} />
        ) : (
          <Icon name={OPTION_ICONS[option.type]} color="secondaryText" />
        )}
      </View>
      <View style={styles.labels}>
        {'highlights' in option ? (
          <HighlightedText
            text={option.text}
            ranges={option.highlights}
            variant={option.type === 'product' ? 'callout' : 'body'}
          />
        ) : (
          <Text
            numberOfLines={1}
            color={option.type === 'typed' ? 'accentText' : 'text'}
          >
            {option.type === 'typed'
              ? t('suggestions.searchFor', { text: option.text })
              : option.text}
          </Text>
        )}
        {'productCount' in option && (
          <Text
            variant="footnote"
            color="secondaryText"
          >{`${t(`suggestions.${option.type}`)} · ${formatItemCount(option.productCount)}`}</Text>
        )}
        {option.type === 'product' && (
          <Price amount={option.product.price} variant="callout" />
        )}
      </View>
    </Touchable>
  );
}

// A keystroke keeps the previous suggestions, and its request starts only after the render.
export default memo(OptionRow);

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: 6,
  },
  activeRow: { backgroundColor: colors.accentSoft },
  leading: { width: 40, alignItems: 'center' },
  labels: { flex: 1 },
}));
