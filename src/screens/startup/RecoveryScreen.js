import { useState } from 'react';
import { ErrorArt } from '../../components/art/ErrorArt';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { createCrashReport } from '../../utils/crashReport';
import { getErrorMessage } from '../../utils/errors';

export function RecoveryScreen({ error, componentStack, onRestart }) {
  const { platform, crashReportApi } = useServices();
  const [isReviewing, setIsReviewing] = useState(false);
  const [isSent, setIsSent] = useState(false);
  const report = createCrashReport({ error, componentStack, device: platform.device.getInfo() });

  const submission = useAsyncAction(async () => {
    await crashReportApi.sendCrashReport(report);
    setIsSent(true);
    setIsReviewing(false);
  });

  const footer = (
    <>
      {isSent && <Notice tone="positive">Report sent. Thank you.</Notice>}
      <Button label="Restart Koban" onPress={onRestart} />
      {!isSent && <Button label="Review a crash report" variant="secondary" onPress={() => setIsReviewing(true)} />}
    </>
  );
  const sheetFooter = (
    <>
      <FieldError>{submission.error && getErrorMessage(submission.error)}</FieldError>
      <Button label="Send report" isLoading={submission.isRunning} onPress={submission.run} />
    </>
  );

  return (
    <Screen footer={footer}>
      <StateView
        art={<ErrorArt />}
        title="Koban ran into a problem"
        message="Your wallets and funds are not affected. Restart to carry on."
      />
      <Sheet isVisible={isReviewing} title="Crash report" footer={sheetFooter} onClose={() => setIsReviewing(false)}>
        <Text color="textSecondary">
          This is everything that would be sent to Koban. Addresses, amounts, keys and phrases have been removed.
        </Text>
        <Card>
          <DetailRow label="Phone" value={report.deviceModel} />
          <DetailRow label="System" value={`${report.platform} ${report.osVersion}`} />
          <DetailRow label="Koban version" value={report.appVersion} />
        </Card>
        <Card variant="filled">
          <Text variant="caption" color="textSecondary">
            {`${report.errorName}: ${report.message}\n${report.stack}\n${report.componentStack}`}
          </Text>
        </Card>
      </Sheet>
    </Screen>
  );
}
