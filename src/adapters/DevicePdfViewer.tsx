import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../services/pdfViewer';

const FIT_WIDTH = 0;
const MAX_SCALE = 5;

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });

export function DevicePdfViewer(props: PdfViewerProps): ReactElement {
  const isPreview = props.mode === 'preview';
  return (
    <View
      role="img"
      aria-label={props.accessibilityLabel}
      className="flex-1"
      pointerEvents={isPreview ? 'none' : 'auto'}
    >
      <Pdf
        source={{ uri: props.uri }}
        trustAllCerts={false}
        singlePage={isPreview}
        fitPolicy={FIT_WIDTH}
        maxScale={MAX_SCALE}
        onError={props.onError}
        style={styles.pdf}
      />
    </View>
  );
}
