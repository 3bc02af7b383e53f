import { Fragment, type ReactElement } from 'react';

import type { TextRange } from '@avdar/domain';

import Text, { type TextVariant } from '@app/components/Text';

interface HighlightedTextProps {
  text: string;
  /** In ascending order, without overlaps. */
  ranges: TextRange[];
  variant: TextVariant;
}

export default function HighlightedText({
  text,
  ranges,
  variant,
}: HighlightedTextProps): ReactElement {
  return (
    <Text variant={variant} numberOfLines={3}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text testID="highlight" variant={variant} weight="bold">
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}
