import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { IconButton, Row } from '@/components/ui';
import type { PhotoSource } from '@/hooks/usePhotoSource';
import { spacing } from '@/theme';

const MAX_SCALE = 6;
const BUTTON_ZOOM_FACTOR = 2;

export function ZoomablePhoto({ photoSource, label }: { photoSource: PhotoSource; label: string }) {
  const { t } = useTranslation();
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Zooms about the frame's centre, then pans; the photo's box always covers the frame. */
  function moveView(zoomFactor: number, changeX = 0, changeY = 0) {
    'worklet';
    const previous = view.get();
    const scale = clamp(previous.scale * zoomFactor, 1, MAX_SCALE);
    const maxX = (frame.get().width * (scale - 1)) / 2;
    const maxY = (frame.get().height * (scale - 1)) / 2;
    view.set({
      scale,
      x: clamp((previous.x * scale) / previous.scale + changeX, -maxX, maxX),
      y: clamp((previous.y * scale) / previous.scale + changeY, -maxY, maxY),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => moveView(scaleChange)),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => moveView(1, changeX, changeY)),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, zoomStyle]}>
            <Image
              {...photoSource}
              accessible
              accessibilityLabel={label}
              contentFit="contain"
              // Zooming needs the full resolution.
              allowDownscaling={false}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row style={styles.buttons}>
        <IconButton
          variant="outlined"
          icon={ZoomOut}
          label={t('capture.photo.zoomOut')}
          isRepeatable
          onPress={() => moveView(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          variant="outlined"
          icon={ZoomIn}
          label={t('capture.photo.zoomIn')}
          isRepeatable
          onPress={() => moveView(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  buttons: { position: 'absolute', top: spacing.sm, right: spacing.lg },
});
