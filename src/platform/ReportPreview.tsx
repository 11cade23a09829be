import { WebView } from 'react-native-webview';

import type { ReportPreviewProps } from '@/services';

export function ReportPreview({ html }: ReportPreviewProps) {
  return (
    <WebView
      source={{ html }}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      nestedScrollEnabled
    />
  );
}
