import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import IconTile from '@components/atoms/IconTile';
import SectionTitle from '@components/atoms/SectionTitle';
import ListRow from '@components/molecules/ListRow';
import SegmentedControl from '@components/molecules/SegmentedControl';
import Screen from '@components/organisms/Screen';
import ScreenHeader from '@components/organisms/ScreenHeader';
import ScreenScrollView from '@components/organisms/ScreenScrollView';
import SignOutButton from '@components/organisms/SignOutButton';
import { useAdapters } from '@context/AdaptersContext';
import { TEMPERATURE_UNITS } from '@domain/setpoint';
import { useAction } from '@hooks/useAction';
import { useStyles } from '@hooks/useStyles';
import { LANGUAGES } from '@i18n/index';
import { selectPreferences, selectSession } from '@store/selectors';
import { setPreference } from '@store/thunks';

import DiagnosticsSection from './DiagnosticsSection';
import { createStyles } from './SettingsScreen.styles';
import StorageCard from './StorageCard';

const THEMES = ['system', 'light', 'dark'];

const PreferenceSection = ({ name, label, options, value }) => {
  const styles = useStyles(createStyles);
  const runAction = useAction();
  return (
    <View style={styles.section}>
      <SectionTitle>{label}</SectionTitle>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={(nextValue) => runAction(setPreference({ name, value: nextValue }))}
      />
    </View>
  );
};

const SettingsScreen = () => {
  const { t, i18n } = useTranslation('settings');
  const styles = useStyles(createStyles);
  const { system } = useAdapters();
  const { technician } = useSelector(selectSession);
  const { theme, temperatureUnit } = useSelector(selectPreferences);
  const unitOptions = [
    { value: null, label: t('unit.template') },
    ...TEMPERATURE_UNITS.map((unit) => ({ value: unit, label: unit })),
  ];

  return (
    <Screen>
      <ScreenHeader title={t('common:destination.Settings')} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Card>
          <ListRow
            title={technician?.displayName}
            subtitle={technician?.email}
            leading={<IconTile icon={faUser} isRound />}
          />
        </Card>
        <PreferenceSection
          name="theme"
          label={t('theme.label')}
          options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
          value={theme}
        />
        <PreferenceSection
          name="language"
          label={t('language.label')}
          options={LANGUAGES.map((value) => ({ value, label: t(`language.${value}`) }))}
          value={i18n.language}
        />
        <PreferenceSection
          name="temperatureUnit"
          label={t('unit.label')}
          options={unitOptions}
          value={temperatureUnit}
        />
        <View style={styles.section}>
          <SectionTitle>{t('storage.label')}</SectionTitle>
          <StorageCard />
          <AppText variant="caption" color="textMuted">
            {t('storage.hint')}
          </AppText>
        </View>
        <DiagnosticsSection />
        <SignOutButton />
        <AppText variant="caption" color="textMuted" style={styles.version}>
          {t('version', { version: system.appVersion })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
};

export default SettingsScreen;
