import { joinTokenIn } from '@salterio/core/setlists/invitation';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { QrScanner } from '@/components/ui/qr-scanner';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { FORM_WIDTH } from '@/constants/metrics';
import { haptics } from '@/lib/haptics';

function follow(text: string): boolean {
  const token = joinTokenIn(text);
  if (!token) return false;
  haptics.success();
  router.replace({ pathname: '/join/[token]', params: { token } });
  return true;
}

export function ScanScreen() {
  const { t } = useTranslation();
  const [unrelated, setUnrelated] = useState(false);
  const check = (text: string) => setUnrelated(!follow(text));

  return (
    <Screen kind="modal" title={t('setlists.scan')} maxWidth={FORM_WIDTH}>
      {unrelated ? (
        <Notice tone="danger" icon="alert-circle" text={t('setlists.join.unrelated')} />
      ) : (
        <Notice icon="qr-code" text={t('setlists.join.aim')} />
      )}
      <QrScanner onScan={check} />
      <TextField
        label={t('setlists.join.link')}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={follow}
        onSubmitEditing={({ nativeEvent }) => check(nativeEvent.text)}
      />
    </Screen>
  );
}
