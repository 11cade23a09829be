import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  ActionSheet,
  Column,
  FormTextField,
  Icon,
  Notice,
  Row,
  Text,
  Touchable,
} from '@/components/ui';
import { type TemplateFormControl, usePickLogo } from '@/hooks/useTemplateForm';
import { getErrorMessage } from '@/lib/errors';
import { getLogoPath } from '@/lib/storage/paths';
import { useDependencies } from '@/providers/DependenciesProvider';
import { createThemedStyles, useColors } from '@/providers/ThemeProvider';
import { palettes, radii, spacing } from '@/theme';

const LOGO_SIZE = 74;

interface LogoButtonProps {
  uri: string | undefined;
  isBusy: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function LogoButton({ uri, isBusy, isDisabled, onPress }: LogoButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const content = uri ? (
    <Image source={{ uri }} contentFit="contain" style={styles.image} />
  ) : (
    <>
      <Icon icon={ImagePlus} color="textMuted" />
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
        {t('templates.logo.label')}
      </Text>
    </>
  );

  return (
    <Touchable
      aria-label={t(uri ? 'templates.logo.change' : 'templates.logo.add')}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      isDimmed={false}
      onPress={onPress}
      style={[styles.logo, uri ? styles.filled : styles.empty]}
    >
      {isBusy ? <ActivityIndicator color={colors.textMuted} /> : content}
    </Touchable>
  );
}

interface LetterheadFieldsProps {
  templateId: string;
  control: TemplateFormControl;
  isEditable: boolean;
}

/** The logo and the header text, which head each page of the report. */
export function LetterheadFields({ templateId, control, isEditable }: LetterheadFieldsProps) {
  const { t } = useTranslation();
  const { dataFiles } = useDependencies();
  const { field: logo } = useController({ control, name: 'logoFileName' });
  const picking = usePickLogo(templateId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function pickLogo() {
    picking.mutate(undefined, { onSuccess: (fileName) => fileName && logo.onChange(fileName) });
  }

  function removeLogo() {
    picking.reset();
    logo.onChange(null);
  }

  return (
    <>
      <Row gap="md" align="flex-start">
        <LogoButton
          uri={logo.value ? dataFiles.getUri(getLogoPath(templateId, logo.value)) : undefined}
          isBusy={picking.isPending}
          isDisabled={!isEditable}
          onPress={logo.value ? () => setIsMenuOpen(true) : pickLogo}
        />
        <Column isFlexible>
          <FormTextField
            control={control}
            name="headerText"
            label={t('templates.headerText')}
            placeholder={t('templates.headerPlaceholder')}
            editable={isEditable}
            returnKeyType="done"
          />
        </Column>
      </Row>
      {picking.isError && <Notice tone="danger" message={getErrorMessage(picking.error)} />}
      <ActionSheet
        isOpen={isMenuOpen}
        title={t('templates.logo.label')}
        actions={[
          { label: t('templates.logo.replace'), icon: ImagePlus, onPress: pickLogo },
          {
            label: t('templates.logo.remove'),
            icon: Trash,
            isDestructive: true,
            onPress: removeLogo,
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.neutralSolid },
  // The logo is shown on white, as it is printed.
  filled: { borderColor: colors.border, backgroundColor: palettes.light.card },
  image: { width: '100%', height: '100%' },
}));
