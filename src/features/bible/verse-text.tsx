import { Text } from '@/components/ui/text';

type Props = { text: string; number?: number; fontSize: number; marked?: boolean };

export function VerseText({ text, number, fontSize, marked }: Props) {
  const lineHeight = Math.round(fontSize * 1.55);
  return (
    <Text fontSize={fontSize} lineHeight={lineHeight} tone={marked ? 'accent' : 'text'}>
      {number !== undefined && (
        <Text fontSize={fontSize * 0.72} lineHeight={lineHeight} fontWeight="700" tone="accent">
          {`${number}\u2002`}
        </Text>
      )}
      {text}
    </Text>
  );
}
