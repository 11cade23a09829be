import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/providers/ThemeProvider';
import { radii, shadows, spacing } from '@/theme';

import { Button } from './Button';
import { IconBadge, type IconComponent } from './Icon';
import { EqualRow } from './Layout';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  icon?: IconComponent;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows a spinner on the confirm button and keeps the dialog open. */
  isBusy?: boolean;
  onConfirm(): unknown;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const handleCancel = () => !isBusy && onCancel();

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={handleCancel}
    >
      <View style={styles.scrim}>
        <Pressable aria-hidden onPress={handleCancel} style={StyleSheet.absoluteFill} />
        <View
          role="alertdialog"
          aria-modal
          onAccessibilityEscape={handleCancel}
          style={styles.card}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {icon && <IconBadge icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={44} />}
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text color="textMuted">{message}</Text> : null}
            {children}
          </ScrollView>
          <EqualRow gap="sm">
            <Button
              variant="secondary"
              size="small"
              label={cancelLabel ?? t('common.cancel')}
              isDisabled={isBusy}
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              size="small"
              label={confirmLabel}
              isBusy={isBusy}
              onPress={onConfirm}
              style={styles.button}
            />
          </EqualRow>
        </View>
      </View>
    </Modal>
  );
}

/** Asks before unsaved input is lost. */
export function DiscardDialog(
  props: Pick<ConfirmDialogProps, 'isOpen' | 'onConfirm' | 'onCancel'>,
) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  content: { gap: spacing.sm },
  button: { flexGrow: 1, minHeight: 48 },
}));
