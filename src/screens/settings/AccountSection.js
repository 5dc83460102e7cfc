import { useState } from 'react';

import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { ErrorText } from '../../components/ErrorText.js';
import { Section } from '../../components/Section.js';
import { formatDayAndTime } from '../../domain/dateText.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useAccountStore, useServices } from '../../hooks/useStores.js';
import { StatusCard } from './StatusCard.js';

export function AccountSection({ onSignIn }) {
  const account = useAccountStore((state) => state.account);
  const syncMessage = useAccountStore((state) => state.syncMessage);
  return (
    <Section title="Account and sync">
      {account ? (
        <>
          <SyncStatus />
          <AccountCard email={account.email} />
        </>
      ) : (
        <StatusCard
          title="Signed out"
          details={[
            'Your inventory, marks, lists and journal are on this device only. Sign in to sync them across your devices, free.',
          ]}
          actions={<Button label="Sign in" variant="filled" onPress={onSignIn} />}
        >
          <ErrorText message={syncMessage} />
        </StatusCard>
      )}
    </Section>
  );
}

function SyncStatus() {
  const { getTime } = useServices();
  const { syncStatus, syncMessage, lastSyncAt, pendingCount, rejectedRows, syncNow } =
    useAccountStore();
  const hasFailed = syncStatus === 'failed';
  return (
    <StatusCard
      title={
        lastSyncAt ? `Last synced: ${formatDayAndTime(lastSyncAt, getTime())}` : 'Not synced yet'
      }
      details={[`Pending changes: ${pendingCount}`, !hasFailed && syncMessage]}
      actions={
        <Button
          label="Sync now"
          icon="sync"
          variant="outlined"
          isBusy={syncStatus === 'syncing'}
          onPress={() => syncNow()}
        />
      }
    >
      {hasFailed && <ErrorText message={syncMessage} />}
      {rejectedRows.map(({ key, label, message }) => (
        <ErrorText key={key} message={`${label}: ${message}`} />
      ))}
    </StatusCard>
  );
}

function AccountCard({ email }) {
  const signOut = useAccountStore((state) => state.signOut);
  const deletion = useAsyncAction(useAccountStore((state) => state.deleteAccount));
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <StatusCard
      title={email}
      details={['Signing out keeps your records on this device.']}
      actions={
        <>
          <Button label="Sign out" variant="outlined" onPress={() => signOut()} />
          <Button
            label="Delete account"
            variant="destructive"
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      {isConfirming && (
        <ConfirmDialog
          title="Delete your account?"
          message="Everything on the server is removed for good, and every device is signed out. The records on this device stay."
          confirmLabel="Delete"
          isBusy={deletion.isBusy}
          onConfirm={() => deletion.runAction()}
          onDismiss={() => setIsConfirming(false)}
        >
          <ErrorText message={deletion.errorMessage} />
        </ConfirmDialog>
      )}
    </StatusCard>
  );
}
