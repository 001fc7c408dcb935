import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';

import { getControls, subscribeToControls, updateControls } from '../preview/controls';
import { SAMPLE_PHOTOS } from '../seed/photos';

const REPORT_INTERVAL_MS = 400;

const getPhotoUri = (photo) => `data:image/svg+xml;charset=utf-8,${encodeURIComponent(photo.svg)}`;

async function renderJpeg(photo) {
  const image = new window.Image();
  image.src = getPhotoUri(photo);
  await image.decode();

  const scale = getControls().photoLongEdgePixels / Math.max(photo.width, photo.height);
  const width = Math.round(photo.width * scale);
  const height = Math.round(photo.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(blob), width, height };
}

/** A label whose bars vary with `data`. They are decoration, not a valid symbology. */
const BarcodeLabel = ({ data }) => (
  <View style={styles.label}>
    <View style={styles.bars}>
      {[...data.padEnd(32, data).slice(0, 32)].map((character, index) => {
        const seed = character.charCodeAt(0) + index;
        const barSize = { width: 2 + (seed % 4), marginRight: 2 + (seed % 3) };
        return <View key={index} style={[styles.bar, barSize]} />;
      })}
    </View>
    <Text style={styles.caption}>{data}</Text>
  </View>
);

/** Shows the sample photo or the barcode that the preview's controls hold in front of it. */
const CameraPreview = ({ ref, style, isTorchOn, onReady, onBarcode }) => {
  const { photoId, barcode } = useSyncExternalStore(subscribeToControls, getControls);
  const photo = SAMPLE_PHOTOS.find(({ id }) => id === photoId) ?? SAMPLE_PHOTOS[0];
  const isScanning = Boolean(onBarcode);
  const centerRef = useRef(null);
  const handleLayout = ({ nativeEvent: { layout } }) => {
    centerRef.current = { x: layout.width / 2, y: layout.height / 2 };
  };

  useImperativeHandle(ref, () => ({ takePicture: () => renderJpeg(photo) }));

  const reportReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    reportReady();
  }, []);

  // A real scanner reports a barcode for as long as it is in view.
  const reportBarcode = useEffectEvent(() => onBarcode({ ...barcode, center: centerRef.current }));
  useEffect(() => {
    if (!isScanning || !barcode) return undefined;
    const timerId = setInterval(() => reportBarcode(), REPORT_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isScanning, barcode]);

  useEffect(() => (isScanning ? () => updateControls({ barcode: null }) : undefined), [isScanning]);

  return (
    <View onLayout={handleLayout} style={[styles.viewfinder, style]}>
      {!isScanning && (
        <Image source={{ uri: getPhotoUri(photo) }} style={StyleSheet.absoluteFill} />
      )}
      {isScanning && barcode && <BarcodeLabel data={barcode.data} />}
      {isTorchOn && <View style={[StyleSheet.absoluteFill, styles.torchLight]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  viewfinder: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#3B434D' },
  torchLight: { backgroundColor: '#FFFBEB33' },
  label: { alignItems: 'center', gap: 6, padding: 12, borderRadius: 4, backgroundColor: '#FAFAF7' },
  bars: { flexDirection: 'row', height: 56 },
  bar: { backgroundColor: '#111827' },
  caption: { maxWidth: 220, fontFamily: 'monospace', color: '#111827' },
});

export const camera = {
  CameraPreview,
  getPermission: async () => getControls().cameraPermission,

  /** Stands in for a user who allows the first prompt. */
  async requestPermission() {
    if (getControls().cameraPermission === 'undetermined') {
      updateControls({ cameraPermission: 'granted' });
    }
    return getControls().cameraPermission;
  },
};
