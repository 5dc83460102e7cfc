import { Header } from '../../components/Header.js';
import { Page } from '../../components/Page.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Text } from '../../components/Text.js';
import { UnitControl } from '../../components/UnitControl.js';
import { useServices, useSettingsStore } from '../../hooks/useStores.js';
import { AccountSection } from './AccountSection.js';
import { BackupSection } from './BackupSection.js';
import { CatalogSection } from './CatalogSection.js';
import { PhotosSection } from './PhotosSection.js';

const APPEARANCE_OPTIONS = { system: 'System', light: 'Light', dark: 'Dark' };

export function SettingsScreen({ navigation }) {
  const { appVersion } = useServices();
  const appearance = useSettingsStore((state) => state.appearance);
  const setAppearance = useSettingsStore((state) => state.setAppearance);
  return (
    <Screen hasBottomInset>
      <Header title="Settings" onBack={navigation.goBack} />
      <Page isNarrow>
        <Section title="Unit">
          <UnitControl />
        </Section>
        <Section title="Appearance">
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={setAppearance}
          />
        </Section>
        <AccountSection onSignIn={() => navigation.navigate('SignIn')} />
        <CatalogSection />
        <PhotosSection />
        <BackupSection />
        <Section title={`About Second Pour ${appVersion}`}>
          <Text variant="detail" color="secondaryText">
            The starter catalog’s text is model-written and not bar-tested, its book pages are
            samples, and its pictures are rendered.
          </Text>
        </Section>
      </Page>
    </Screen>
  );
}
