import { useEffect } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Button } from '../../components/Button.js';
import { Section } from '../../components/Section.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useCatalogIndex, usePhotoStore, useSettingsStore } from '../../hooks/useStores.js';
import { StatusCard } from './StatusCard.js';

const MODE_OPTIONS = { onDemand: 'On demand', all: 'All photos' };

const STATUS_TEXTS = {
  idle: { title: 'Each photo is saved when you first open it' },
  downloading: { title: 'Downloading photos', actionLabel: 'Pause' },
  paused: { title: 'Download paused', actionLabel: 'Resume' },
  offline: { title: 'The download continues when you reconnect' },
  waitingForWifi: { title: 'Waiting for Wi-Fi', actionLabel: 'Download now' },
  diskFull: {
    title: 'This device is out of space. Free some, then try again.',
    actionLabel: 'Try again',
  },
  failed: {
    title: 'Some photos did not download. Check your connection.',
    actionLabel: 'Try again',
  },
  complete: { title: 'Every photo is on this device' },
};

const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(1)} MB`;

export function PhotosSection() {
  const { photoByteCount } = useCatalogIndex().meta;
  const { photoMode, setPhotoMode } = useSettingsStore();
  const {
    downloadStatus,
    storedCount,
    totalCount,
    usedByteCount,
    measureStorage,
    setDownloadPaused,
  } = usePhotoStore();
  const { title, actionLabel } = STATUS_TEXTS[downloadStatus];
  const isDownloading = downloadStatus === 'downloading';

  // Pictures viewed on demand change the space used.
  useEffect(() => {
    measureStorage().catch(console.error);
  }, [measureStorage]);

  // Choosing "all" on this device is the consent to download without Wi-Fi.
  const runAction = () =>
    downloadStatus === 'waitingForWifi' ? setPhotoMode('all') : setDownloadPaused(isDownloading);

  return (
    <Section title="Photo download">
      <SegmentedControl
        label="Photo download"
        options={MODE_OPTIONS}
        value={photoMode}
        onChange={setPhotoMode}
      />
      <StatusCard
        title={title}
        details={[
          `${storedCount} of ${totalCount} saved${isDownloading ? '' : `, using ${formatMegabytes(usedByteCount)}`}`,
          downloadStatus !== 'complete' && `All photos take ${formatMegabytes(photoByteCount)}`,
        ]}
        actions={
          actionLabel && <Button label={actionLabel} variant="outlined" onPress={runAction} />
        }
      >
        {isDownloading && (
          <View>
            <ProgressBar aria-label="Photo download progress" progress={storedCount / totalCount} />
          </View>
        )}
      </StatusCard>
    </Section>
  );
}
