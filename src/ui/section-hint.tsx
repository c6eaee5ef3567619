import { Text } from './text';

/** A footnote below a group of rows, aligned with the section's header. */
export function SectionHint({ text }: { text: string }) {
  return (
    <Text variant="caption" tone="neutral" style={{ paddingHorizontal: 6 }}>
      {text}
    </Text>
  );
}
