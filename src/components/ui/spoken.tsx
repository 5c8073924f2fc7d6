import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

type Props = {
  text: string;
  /** An alert is also read when it appears, and not only when it changes. */
  alert?: boolean;
};

/** iOS has no live regions, so this has VoiceOver read what `aria-live` or an alert would. */
export function Spoken({ text, alert }: Props) {
  const known = useRef(alert ? '' : text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text && text !== known.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
    known.current = text;
  }, [text]);
  return null;
}
