import type { ReactElement } from 'react';

import Icon from '@app/components/Icon';
import ListRow, { type ListRowProps } from '@app/components/ListRow';

interface RadioRowProps extends ListRowProps {
  isSelected: boolean;
}

export default function RadioRow({
  isSelected,
  trailing = null,
  ...rowProps
}: RadioRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'accentText' : 'outline'}
        />
      }
      trailing={trailing}
      {...rowProps}
    />
  );
}
