import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';

import { List } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const PAGE_SIZE = 26;

type Props = { rows: ReactElement[]; initialRowIndex: number };

/** Mounts one page of `rows`, because a virtualized list cannot nest in a sheet's scroll view. */
export function PagedList({ rows, initialRowIndex }: Props): ReactElement {
  const [startIndex, setStartIndex] = useState(initialRowIndex - (initialRowIndex % PAGE_SIZE));
  const endIndex = Math.min(startIndex + PAGE_SIZE, rows.length);
  return (
    <Column>
      {rows.length > PAGE_SIZE && (
        <Row isJustified>
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel="Previous page"
            isDisabled={startIndex === 0}
            onPress={() => setStartIndex(startIndex - PAGE_SIZE)}
          />
          <Text variant="label" color="textMuted" isTabular>
            {`Page ${startIndex / PAGE_SIZE + 1} of ${Math.ceil(rows.length / PAGE_SIZE)}`}
          </Text>
          <IconButton
            icon={ChevronRight}
            accessibilityLabel="Next page"
            isDisabled={endIndex === rows.length}
            onPress={() => setStartIndex(endIndex)}
          />
        </Row>
      )}
      <List>{rows.slice(startIndex, endIndex)}</List>
    </Column>
  );
}
