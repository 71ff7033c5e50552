import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reportLog } from '../../application/reports';
import { useRuntime } from '../../application/runtimeContext';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { BlockConfirmation } from './BlockConfirmation';
import { ReportForm } from './ReportForm';

type Props = Readonly<{ logId: string; onRemoved: () => void; onClosed: () => void }>;

/** The actions on another traveler's log. Each removes it from the viewer's sight. */
export function SharedLogSheet({ logId, onRemoved, onClosed }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <MenuSheet
      onClosed={onClosed}
      items={[
        {
          key: 'report',
          icon: 'flag-outline',
          label: t('report.action'),
          content: (
            <ReportForm
              onReport={(reason) => reportLog(runtime, logId, reason)}
              onReported={onRemoved}
            />
          ),
        },
        {
          key: 'block',
          icon: 'cancel',
          label: t('block.author'),
          isDestructive: true,
          content: <BlockConfirmation target={{ logId }} onBlocked={onRemoved} />,
        },
      ]}
    />
  );
}
