import { REPORT_REASONS, type ReportReason } from '@moonline/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioGroup } from '../../components/RadioGroup';
import { Confirmation } from '../../components/sheets/Confirmation';
import { showToast } from '../../components/toast';

type Props = Readonly<{
  onReport: (reason: ReportReason) => Promise<void>;
  onReported?: () => void;
}>;

export function ReportForm({ onReport, onReported }: Props): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason | null>(null);

  function handleReported(): void {
    showToast(t('report.sent'));
    onReported?.();
  }

  return (
    <Confirmation
      title={t('report.title')}
      message={t('report.message')}
      confirmLabel={t('report.send')}
      isConfirmDisabled={!reason}
      onConfirm={async () => reason && onReport(reason)}
      onConfirmed={handleReported}
    >
      <RadioGroup
        label={t('report.title')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
    </Confirmation>
  );
}
