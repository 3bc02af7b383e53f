import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Alert, Platform, ScrollView, StyleSheet, View } from 'react-native';

import Button from '@app/components/Button';
import Card from '@app/components/Card';
import Dialog from '@app/components/Dialog';
import Text from '@app/components/Text';
import { SPACING } from '@app/theme';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmationProps extends ConfirmationOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

function SystemConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmationProps): null {
  useEffect(() => {
    const cancel = (): void => onAnswer(false);
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: cancel },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => onAnswer(true),
        },
      ],
      { cancelable: true, onDismiss: cancel },
    );
  }, [title, message, confirmLabel, cancelLabel, isDestructive, onAnswer]);
  return null;
}

/** The system's alert on a phone, and a dialog on the website, where `Alert` does nothing. */
export default function Confirmation(props: ConfirmationProps): ReactElement {
  const { t } = useTranslation('common');
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('actions.cancel'),
    isDestructive,
    onAnswer,
  } = props;
  if (Platform.OS !== 'web')
    return <SystemConfirmation {...props} cancelLabel={cancelLabel} />;

  return (
    <Dialog label={title} maxWidth={400} onClose={() => onAnswer(false)}>
      <ScrollView>
        <Card style={styles.content}>
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          {!!message && (
            <Text variant="callout" color="secondaryText">
              {message}
            </Text>
          )}
          <View style={styles.buttons}>
            <Button
              variant="neutral"
              label={cancelLabel}
              onPress={() => onAnswer(false)}
              style={styles.button}
            />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
              style={styles.button}
            />
          </View>
        </Card>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.xl },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: SPACING.lg,
  },
  button: { flexGrow: 1 },
});
