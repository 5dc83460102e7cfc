import { useState } from 'react';

import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { ErrorText } from '../../components/ErrorText.js';
import { Text } from '../../components/Text.js';
import { formatCount } from '../../domain/formatCount.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useAccountStore } from '../../hooks/useStores.js';
import { StatusCard } from './StatusCard.js';

export function MergeStep({ email, localRecordCount }) {
  const {
    runAction: resolveMerge,
    isBusy,
    errorMessage,
  } = useAsyncAction(useAccountStore((state) => state.resolveMerge));
  const localRecords = formatCount(localRecordCount, 'record');
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval() {
    setIsConfirming(false);
    resolveMerge('useAccount');
  }

  return (
    <>
      <Text>
        This device has {localRecords} of its own. Nothing has been uploaded to {email} yet.
      </Text>
      <StatusCard
        title="Keep both"
        details={['Adds this device’s inventory, marks, lists and journal to the account.']}
        actions={
          <Button
            label="Merge"
            variant="filled"
            disabled={isBusy}
            onPress={() => resolveMerge('merge')}
          />
        }
      />
      <StatusCard
        title="Start from the account"
        details={[
          `Removes the ${localRecords} on this device for good: inventory, marks, lists and journal.`,
        ]}
        actions={
          <Button
            label="Use the account’s records"
            variant="destructive"
            disabled={isBusy}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Remove ${localRecords} from this device?`}
          message="This cannot be undone."
          confirmLabel="Remove"
          onConfirm={confirmRemoval}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
      <ErrorText message={errorMessage} />
    </>
  );
}
