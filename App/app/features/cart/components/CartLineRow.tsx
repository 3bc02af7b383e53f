import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { MAX_LINE_QTY } from '@avdar/domain';

import IconButton from '@app/components/IconButton';
import Price from '@app/components/Price';
import ProductRow from '@app/components/ProductRow';
import QuantityStepper from '@app/components/QuantityStepper';
import Separator from '@app/components/Separator';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useLocalize } from '@app/i18n';
import { useServices } from '@app/services';
import { createThemedStyles, RADIUS, SPACING } from '@app/theme';

import { useCartActions } from '../hooks/useCartActions';
import type { DisplayedLine } from '../sync/applyPendingOperations';
import LineDetails from './LineDetails';
import PendingLabel from './PendingLabel';
import StockWarning from './StockWarning';

const INLINE_CONTROLS_MIN_WIDTH = 1100;

interface CartLineRowProps {
  line: DisplayedLine;
  isFirst: boolean;
  isLast: boolean;
  onRemove: (line: DisplayedLine) => void;
}

function CartLineRow({
  line,
  isFirst,
  isLast,
  onRemove,
}: CartLineRowProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const isInline = useBreakpoint().width >= INLINE_CONTROLS_MIN_WIDTH;
  const localize = useLocalize();
  const { hapticService } = useServices();
  const { changeQuantity, setQuantity } = useCartActions();

  const handleStep = (delta: number): void => {
    changeQuantity(line, delta);
    hapticService.trigger('selection');
  };
  const handleChange = (qty: number): void => setQuantity(line, qty);
  const handleRemove = (): void => onRemove(line);

  const controls = (
    <View
      style={[
        styles.controls,
        styles.wrapping,
        isInline && styles.inlineControls,
      ]}
    >
      <QuantityStepper
        value={line.qty}
        max={MAX_LINE_QTY}
        disabled={!line.active}
        onStep={handleStep}
        onChange={handleChange}
        onZero={handleRemove}
      />
      <View style={styles.total}>
        <Price amount={line.qty * line.price} align="right" />
        {line.isPending && <PendingLabel />}
      </View>
    </View>
  );

  return (
    <View
      role="group"
      aria-label={localize(line.name)}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      {!isFirst && <Separator isInset />}
      <ProductRow
        productId={line.productId}
        name={line.name}
        imageUrl={line.imageUrl}
        trailing={
          <View style={styles.controls}>
            {isInline && controls}
            <IconButton
              icon="trash-can-outline"
              size={22}
              color="secondaryText"
              label={t('actions.remove')}
              onPress={handleRemove}
              style={isInline ? styles.inlineRemoveButton : styles.removeButton}
            />
          </View>
        }
        footer={
          <>
            {!isInline && controls}
            {line.isStockKnown && (
              <StockWarning
                line={line}
                onChange={handleChange}
                onRemove={handleRemove}
              />
            )}
          </>
        }
      >
        <LineDetails line={line} />
      </ProductRow>
    </View>
  );
}

// Every edit rebuilds the line objects, so they are compared by field.
export default memo(
  CartLineRow,
  ({ line: previousLine, ...previousProps }, { line, ...props }) =>
    shallowEqual(previousLine, line) && shallowEqual(previousProps, props),
);

const useStyles = createThemedStyles(colors => ({
  row: { backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  lastRow: {
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
  },
  removeButton: { marginTop: -SPACING.sm, marginHorizontal: -SPACING.md },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  inlineControls: { width: 280 },
  inlineRemoveButton: { marginRight: -SPACING.sm },
  total: { flexGrow: 1, alignItems: 'flex-end' },
}));
