import type { PositionMapProps, ReportPreviewProps } from '@/services';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { SITE_PHOTOS } from '../drawings/site-photos';
import { drawStreetMap } from '../drawings/street-map';

const DEFAULT_VIEWPORT_WIDTH_PX = 980;

export function ViewfinderScene() {
  return <Image source={{ uri: SITE_PHOTOS.microphone }} style={styles.fill} />;
}

export function DrawnPositionMap({ colorScheme }: PositionMapProps) {
  return <Image source={{ uri: drawStreetMap(colorScheme) }} style={styles.fill} />;
}

/** Like a web view, lays the page out at the width of its viewport tag and scales it to fit. */
export function FrameReportPreview({ html }: ReportPreviewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const declaredWidth = /name="viewport" content="width=(\d+)/.exec(html)?.[1];
  const pageWidth = Number(declaredWidth ?? DEFAULT_VIEWPORT_WIDTH_PX);
  const scale = size.width / pageWidth;

  return (
    <View style={styles.fill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          title="Report preview"
          sandbox="allow-same-origin"
          srcDoc={html}
          width={pageWidth}
          height={size.height / scale}
          style={{ position: 'absolute', border: 0, scale, transformOrigin: '0 0' }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
