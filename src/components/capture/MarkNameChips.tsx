import { Row, Text, Touchable } from '@/components/ui';
import type { MediaItem } from '@/core/records';
import { useMediaItems } from '@/hooks/useRecords';
import { listMarkNames } from '@/lib/media/mark-names';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { radii, sizes, spacing } from '@/theme';

interface MarkNameChipsProps {
  marker: MediaItem;
  onSelect(name: string): void;
}

export function MarkNameChips({ marker, onSelect }: MarkNameChipsProps) {
  const styles = useStyles();
  const { data: mediaItems } = useMediaItems(marker.measurementId);
  return (
    <Row isWrapping>
      {listMarkNames(mediaItems?.records ?? []).map((name) => {
        const isSelected = name === marker.text;
        return (
          <Touchable
            key={name}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'accent' : 'text'}
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: 0,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.fill,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
