import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { AppText } from '@/components/ui/AppText';
import { Segmented } from '@/components/ui/Segmented';
import { useSettings } from '@/hooks/useSettings';
import { THEME_CHOICES } from '@/services/device/deviceSettings';
import { BIT_FONTS } from '@/theme';
import { AccentPicker } from './AccentPicker';
import { AppIconRow } from './AppIconRow';

export function AppearanceSection() {
  const { t } = useTranslation('settings');
  const [settings, change] = useSettings();
  return (
    <SettingsGroup title={t('appearance')}>
      <SettingsRow label={t('theme.label')}>
        <Segmented
          label={t('theme.label')}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`theme.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => change({ theme })}
        />
      </SettingsRow>
      <SettingsRow label={t('accent.label')}>
        <AccentPicker value={settings.accent} onChange={(accent) => change({ accent })} />
      </SettingsRow>
      <SettingsRow label={t('bitFont.label')}>
        <Segmented
          label={t('bitFont.label')}
          options={BIT_FONTS.map((value) => ({ value, label: t(`bitFont.${value}`) }))}
          value={settings.bitFont}
          onChange={(bitFont) => change({ bitFont })}
        />
        <AppText variant="preview" tone="second">
          {t('bitFont.sample')}
        </AppText>
      </SettingsRow>
      <AppIconRow />
    </SettingsGroup>
  );
}
