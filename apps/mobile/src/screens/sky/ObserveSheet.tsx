import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { VeiledLog } from '../../api/generatedApi';
import { observeLog, type ObservationResult } from '../../application/feed';
import { useRuntime } from '../../application/runtimeContext';
import { useTravelerCode } from '../../application/session';
import { AppText } from '../../components/AppText';
import { CodeSentence } from '../../components/CodeSentence';
import { VeiledLogCard } from '../../components/logs/VeiledLogCard';
import { Confirmation } from '../../components/sheets/Confirmation';
import { Sheet } from '../../components/sheets/Sheet';

type Props = Readonly<{
  log: VeiledLog;
  isOldest: boolean;
  onObserved: (result: ObservationResult) => void;
  onClosed: () => void;
}>;

export function ObserveSheet({ log, isOldest, onObserved, onClosed }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const code = useTravelerCode();
  return (
    <Sheet onClosed={onClosed}>
      <Confirmation
        header={
          <>
            {isOldest && (
              <AppText variant="overline" color="textSecondary" isCentered>
                {t('observe.oldest')}
              </AppText>
            )}
            <VeiledLogCard log={log} />
          </>
        }
        title={t('observe.title')}
        confirmLabel={t('observe.open')}
        dismissLabel={t('common.notNow')}
        onConfirm={() => observeLog(runtime, log.id)}
        onConfirmed={onObserved}
      >
        <CodeSentence sentence={t('observe.message', { code })} code={code} isCentered />
      </Confirmation>
    </Sheet>
  );
}
