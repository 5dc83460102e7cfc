import { formatISO } from 'date-fns/formatISO';

import { Button } from '../../components/Button.js';
import { ErrorText } from '../../components/ErrorText.js';
import { Section } from '../../components/Section.js';
import { checkBackupSize } from '../../domain/backup.js';
import { formatCount } from '../../domain/formatCount.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useNoticeStore, useServices, useUserStore } from '../../hooks/useStores.js';
import { StatusCard } from './StatusCard.js';

export function BackupSection() {
  const { sharing, getTime } = useServices();
  const exportBackup = useUserStore((state) => state.exportBackup);
  const importBackup = useUserStore((state) => state.importBackup);
  const showNotice = useNoticeStore((state) => state.showNotice);

  const exportAction = useAsyncAction(async () => {
    const date = formatISO(getTime(), { representation: 'date' });
    await sharing.shareJsonFile(`second-pour-${date}.json`, await exportBackup());
  });

  const importAction = useAsyncAction(async () => {
    const file = await sharing.pickFile();
    if (!file) return;
    checkBackupSize(file.size);
    const { changedRowCount } = await importBackup(await file.text());
    showNotice(
      changedRowCount > 0
        ? `Restored ${formatCount(changedRowCount, 'record')}`
        : 'Nothing in that backup is newer than this device’s records. What you deleted since stays deleted.',
    );
  });

  return (
    <Section title="Backup">
      <StatusCard
        title="One file with all your records"
        details={['Importing adds to what is here. Where both have a record, the newer one wins.']}
        actions={
          <>
            <Button
              label="Export"
              icon="tray-arrow-up"
              variant="outlined"
              isBusy={exportAction.isBusy}
              onPress={exportAction.runAction}
            />
            <Button
              label="Import"
              icon="tray-arrow-down"
              variant="outlined"
              isBusy={importAction.isBusy}
              onPress={importAction.runAction}
            />
          </>
        }
      >
        <ErrorText message={exportAction.errorMessage} />
        <ErrorText message={importAction.errorMessage} />
      </StatusCard>
    </Section>
  );
}
