import { CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADIUS } from '@/constants/metrics';
import { useIsOnScreen } from '@/hooks/use-is-on-screen';
import { prepareCamera, type CameraAccess } from '@/lib/prepare-camera';

import { EmptyState } from './states';

/** A code that stays in view is read many times a second, and counts once. */
const OUT_OF_VIEW_MS = 2000;
const CORNERS =
  'M16 30V22a6 6 0 0 1 6-6h8M70 16h8a6 6 0 0 1 6 6v8M84 70v8a6 6 0 0 1-6 6h-8M30 84h-8a6 6 0 0 1-6-6v-8';

/** A square viewfinder that asks for the camera, and explains when it cannot have it. */
export function QrScanner({ onScan }: { onScan: (text: string) => void }) {
  const { t } = useTranslation();
  const onScreen = useIsOnScreen();
  const [access, setAccess] = useState<CameraAccess | null>(null);
  const asked = useRef(false);
  const last = useRef({ text: '', atMs: 0 });

  // Android's own question takes the app off screen, so only the first look may ask.
  useEffect(() => {
    if (!onScreen) return;
    prepareCamera(!asked.current).then(setAccess, () => setAccess('unavailable'));
    asked.current = true;
  }, [onScreen]);

  function read({ data: text }: { data: string }) {
    const atMs = Date.now();
    const repeated = text === last.current.text && atMs - last.current.atMs < OUT_OF_VIEW_MS;
    last.current = { text, atMs };
    if (!repeated) onScan(text);
  }

  if (access === 'denied' || access === 'unavailable') {
    const inSettings = access === 'denied' && Platform.OS !== 'web';
    const retry = () => void prepareCamera(true).then(setAccess, () => setAccess('unavailable'));
    return (
      <EmptyState
        icon="videocam-off-outline"
        title={t(`setlists.camera.${access}`)}
        hint={t(inSettings ? 'setlists.camera.settingsHint' : `setlists.camera.${access}Hint`)}
        action={
          inSettings
            ? { label: t('setlists.camera.openSettings'), onPress: () => void openSettings() }
            : { label: t('common.retry'), onPress: retry }
        }
      />
    );
  }

  return (
    <View accessible role="img" aria-label={t('setlists.camera.viewfinder')} style={styles.frame}>
      {access && onScreen ? (
        <CameraView
          facing="back"
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={read}
          onMountError={() => setAccess('unavailable')}
        />
      ) : (
        <ActivityIndicator aria-hidden color="#FFFFFF" />
      )}
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path d={CORNERS} fill="none" stroke="#FFFFFF" strokeWidth={1.4} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 400,
    aspectRatio: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.dock,
    backgroundColor: '#101014',
  },
});
