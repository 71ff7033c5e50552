import { memo, type ReactElement } from 'react';

import type { LogOrVeiledLog } from '../../api/generatedApi';
import { FeedLogCard } from '../../components/logs/FeedLogCard';
import { OscillatingView } from '../../components/logs/OscillatingView';
import { VeiledLogCard } from '../../components/logs/VeiledLogCard';

const TOTAL_INDENT = 32;
const LEFT_INDENTS = [0, 32, 8, 26];

type Props = Readonly<{
  log: LogOrVeiledLog;
  index: number;
  isAnimated: boolean;
  onOpen: (log: LogOrVeiledLog) => void;
}>;

export const FeedRow = memo(function FeedRow({
  log,
  index,
  isAnimated,
  onOpen,
}: Props): ReactElement {
  const marginLeft = LEFT_INDENTS[index % LEFT_INDENTS.length] ?? 0;
  return (
    <OscillatingView
      seed={log.id}
      isActive={isAnimated}
      style={{ marginLeft, marginRight: TOTAL_INDENT - marginLeft }}
    >
      {'text' in log ? (
        <FeedLogCard log={log} onPress={() => onOpen(log)} />
      ) : (
        <VeiledLogCard log={log} onPress={() => onOpen(log)} />
      )}
    </OscillatingView>
  );
});
