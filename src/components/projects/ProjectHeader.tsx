import MapPin from 'lucide-react-native/icons/map-pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { StyleSheet } from 'react-native';

import { Column, IconLabel, PageHeader } from '@/components/ui';
import type { Project } from '@/core/records';
import { spacing } from '@/theme';

const MAX_NOTE_LINE_COUNT = 4;

export function ProjectHeader({ project }: { project: Project }) {
  const { name, client, siteText, notes } = project;
  return (
    <Column gap="xs">
      <PageHeader eyebrow={client} title={name} />
      <Column gap="xs" style={styles.details}>
        {siteText ? <IconLabel icon={MapPin} label={siteText} /> : null}
        {notes ? (
          <IconLabel icon={StickyNote} label={notes} numberOfLines={MAX_NOTE_LINE_COUNT} />
        ) : null}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ details: { paddingHorizontal: spacing.xs } });
