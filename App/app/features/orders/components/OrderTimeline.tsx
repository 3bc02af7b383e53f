import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  FULFILMENT_STATUSES,
  type OrderStatus,
  type OrderSummary,
} from '@avdar/domain';

import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import { createThemedStyles, SPACING } from '@app/theme';
import { formatDateTime } from '@app/utils/dates';

interface Step {
  status: OrderStatus;
  /** Undefined for a step still to come. */
  at?: string;
}

function listSteps({
  channel,
  fulfilment,
  status,
  statusHistory,
}: OrderSummary): Step[] {
  // A store sale passes through every earlier status in one transaction.
  if (channel === 'store')
    return statusHistory.filter(step =>
      ['paid', 'picked_up', 'cancelled'].includes(step.status),
    );
  const statuses = FULFILMENT_STATUSES[fulfilment];
  const nextStatuses = statuses.includes(status)
    ? statuses.slice(statuses.indexOf(status) + 1)
    : [];
  return [
    ...statusHistory,
    ...nextStatuses.map(nextStatus => ({ status: nextStatus })),
  ];
}

function StepIcon({ status, at }: Step): ReactElement {
  if (!at) return <Icon name="circle-outline" size={20} color="outline" />;
  return status === 'expired' || status === 'cancelled' ? (
    <Icon name="close-circle" size={20} color="danger" />
  ) : (
    <Icon name="check-circle" size={20} color="success" />
  );
}

export default function OrderTimeline({
  order,
}: {
  order: OrderSummary;
}): ReactElement {
  const { t } = useTranslation('orders');
  const styles = useStyles();

  return (
    <View role="list" aria-label={t('timeline.label')}>
      {listSteps(order).map(({ status, at }, index, steps) => {
        const nextStep = steps[index + 1];
        return (
          <View key={status} role="listitem" accessible style={styles.step}>
            <View style={styles.rail}>
              <StepIcon status={status} at={at} />
              {nextStep && (
                <View
                  style={[
                    styles.connector,
                    !!nextStep.at && styles.completedConnector,
                  ]}
                />
              )}
            </View>
            <View style={[styles.labels, nextStep && styles.spacedLabels]}>
              <Text
                variant="callout"
                color={at ? 'text' : 'secondaryText'}
                weight={status === order.status ? 'semibold' : 'regular'}
              >
                {t(
                  status === 'pending_payment'
                    ? 'timeline.placed'
                    : `statuses.${status}`,
                )}
              </Text>
              {!!at && (
                <Text variant="footnote" color="secondaryText">
                  {formatDateTime(at)}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  step: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.separator },
  completedConnector: { backgroundColor: colors.success },
  labels: { flex: 1 },
  spacedLabels: { paddingBottom: SPACING.md },
}));
