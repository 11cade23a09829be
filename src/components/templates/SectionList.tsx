import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Card } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';
import { moveSection, type SectionChoice } from '@/lib/templates/template-form';
import { getMaxFontScale } from '@/theme';

import { SectionRow } from './SectionRow';

const SECTION_ROW_HEIGHT = 52;

interface SectionListProps {
  sections: readonly SectionChoice[];
  isEditable: boolean;
  onChange(sections: SectionChoice[]): void;
}

/** Rows keep their order in the tree until the drop, since moving a view would end its gesture. */
export function SectionList({ sections, isEditable, onChange }: SectionListProps) {
  const { t } = useTranslation();
  const fontScale = useFontScale(getMaxFontScale('bodyStrong'));
  const [draggedOrder, setDraggedOrder] = useState<SectionChoice[]>();
  const displayedSections = draggedOrder ?? sections;
  const rowHeight = Math.round(SECTION_ROW_HEIGHT * Math.max(fontScale, 1));

  function commitMove(fromIndex: number, toIndex: number) {
    setDraggedOrder(undefined);
    if (toIndex === fromIndex) return;
    onChange(moveSection(sections, fromIndex, toIndex));
    const name = t(`templates.sections.names.${sections[fromIndex].key}`);
    AccessibilityInfo.announceForAccessibility(
      t('templates.sections.moved', { name, position: toIndex + 1, total: sections.length }),
    );
  }

  function setEnabled({ key }: SectionChoice, enabled: boolean) {
    onChange(sections.map((section) => (section.key === key ? { key, enabled } : section)));
  }

  return (
    <Card isPadded={false}>
      <View style={{ height: sections.length * rowHeight }}>
        {sections.map((section, index) => (
          <SectionRow
            key={section.key}
            section={section}
            index={index}
            displayedIndex={displayedSections.findIndex(({ key }) => key === section.key)}
            rowCount={sections.length}
            rowHeight={rowHeight}
            isEditable={isEditable}
            onToggle={(enabled) => setEnabled(section, enabled)}
            onDragOver={(toIndex) => setDraggedOrder(moveSection(sections, index, toIndex))}
            onMove={(toIndex) => commitMove(index, toIndex)}
          />
        ))}
      </View>
    </Card>
  );
}
