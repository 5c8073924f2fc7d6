import { Image, type ImageSource } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GRADIENTS, type Hue } from '@/constants/colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const HUES = Object.keys(GRADIENTS) as Hue[];

/** The same hue for the same text, always. */
export function hueOf(seed: string): Hue {
  let sum = 0;
  for (const letter of seed) sum = (sum * 31 + letter.charCodeAt(0)) % 9973;
  return HUES[sum % HUES.length];
}

type CoverProps = {
  hue: Hue;
  size?: number;
  radius?: number;
  icon?: IconName;
  /** A few letters in place of an icon. */
  text?: string;
  children?: ReactNode;
};

/** Gradient artwork with a glyph. */
export function Cover({ hue, size = 48, radius, icon, text, children }: CoverProps) {
  return (
    <LinearGradient
      aria-hidden
      colors={GRADIENTS[hue]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.cover, { width: size, height: size, borderRadius: radius ?? size / 4 }]}>
      {icon && <Icon name={icon} size={Math.round(size * 0.48)} color="#FFFFFF" />}
      {text ? (
        <Text color="#FFFFFF" fontSize={size * 0.38} fontWeight="800" allowFontScaling={false}>
          {text}
        </Text>
      ) : null}
      {children}
    </LinearGradient>
  );
}

type AvatarProps = { name: string; picture?: ImageSource | null; size?: number };

export function Avatar({ name, picture, size = 40 }: AvatarProps) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  const initials = words.map((word) => [...word][0] ?? '').join('');
  return (
    <Cover hue={hueOf(name)} size={size} radius={size / 2} text={initials.toUpperCase()}>
      {picture && <Image source={picture} aria-hidden style={StyleSheet.absoluteFill} />}
    </Cover>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
