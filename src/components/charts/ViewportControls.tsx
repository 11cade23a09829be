import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, Row } from '@/components/ui';
import { getWindowLengthS, MIN_WINDOW_S } from '@/core/charts/time-window';
import type { ChartViewport } from '@/hooks/useChartViewport';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { radii, spacing } from '@/theme';

const ZOOM_FACTOR = 3;
const PAN_FRACTION = 0.5;
const BUTTON_PROPS = { isRepeatable: true, iconSize: 20, color: 'textMuted' } as const;

/** The alternative to pinching. */
export function ZoomButtons({ viewport }: { viewport: ChartViewport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.zoomButtons}>
      <IconButton
        {...BUTTON_PROPS}
        icon={ZoomOut}
        label={t('charts.zoomOut')}
        isDisabled={!viewport.isZoomed}
        onPress={() => viewport.zoomBy(1 / ZOOM_FACTOR)}
      />
      <IconButton
        {...BUTTON_PROPS}
        icon={ZoomIn}
        label={t('charts.zoomIn')}
        isDisabled={getWindowLengthS(viewport.window) <= MIN_WINDOW_S}
        onPress={() => viewport.zoomBy(ZOOM_FACTOR)}
      />
    </View>
  );
}

/** Shows where a zoomed window lies in the measurement, with the alternative to panning. */
export function PanBar({ viewport }: { viewport: ChartViewport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { window, spanS } = viewport;
  return (
    <Row gap="xs" style={styles.panBar}>
      <IconButton
        {...BUTTON_PROPS}
        icon={ChevronLeft}
        label={t('charts.earlier')}
        isDisabled={window.fromS <= 0}
        onPress={() => viewport.panBy(-PAN_FRACTION)}
      />
      <View aria-hidden style={styles.track}>
        <View style={{ flex: window.fromS / spanS }} />
        <View style={[styles.thumb, { flex: getWindowLengthS(window) / spanS }]} />
        <View style={{ flex: 1 - window.toS / spanS }} />
      </View>
      <IconButton
        {...BUTTON_PROPS}
        icon={ChevronRight}
        label={t('charts.later')}
        isDisabled={window.toS >= spanS}
        onPress={() => viewport.panBy(PAN_FRACTION)}
      />
      <Button variant="link" size="small" label={t('charts.showAll')} onPress={viewport.showAll} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  zoomButtons: { flexDirection: 'row', marginRight: -spacing.md },
  panBar: { marginLeft: -spacing.md, marginVertical: -spacing.sm },
  track: { flex: 1, flexDirection: 'row', borderRadius: radii.full, backgroundColor: colors.fill },
  thumb: { minWidth: 6, height: 6, borderRadius: radii.full, backgroundColor: colors.chartTrace },
}));
