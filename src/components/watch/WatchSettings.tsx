import type { ReactElement } from 'react';
import { strings } from '../../constants/strings';
import { useColors } from '../../contexts/ThemeContext';
import type { SettingsModel } from '../../hooks/screens/useSettings';
import { Icon } from '../ui/Icon';
import { Chip, SwitchChip } from './ui/Chip';
import { WatchCaption, WatchScreen, WatchTitle } from './ui/WatchScreen';

export function WatchSettings({
  toggles,
  healthAccess,
  privacyParagraphs,
  version,
  onBack,
}: SettingsModel): ReactElement {
  const { heartRate } = useColors();
  return (
    <WatchScreen header={<WatchTitle>{strings.settings.title}</WatchTitle>} onBack={onBack}>
      {toggles.map(({ label, isOn, onChange }) => (
        <SwitchChip key={label} label={label} isOn={isOn} onChange={onChange} />
      ))}
      <Chip
        leading={<Icon name="heartRate" size={20} color={heartRate} />}
        label={strings.settings.healthAccess}
        secondaryLabel={healthAccess.status}
        role={healthAccess.onPress && 'button'}
        onPress={healthAccess.onPress}
      />
      {[...privacyParagraphs, version].map((paragraph) => (
        <WatchCaption key={paragraph}>{paragraph}</WatchCaption>
      ))}
    </WatchScreen>
  );
}
