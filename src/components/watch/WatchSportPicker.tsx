import type { ReactElement } from 'react';
import { sportNames } from '../../constants/sportStrings';
import { strings } from '../../constants/strings';
import { useColors } from '../../contexts/ThemeContext';
import type { SportPickerModel } from '../../hooks/screens/useSportPicker';
import { exitApp } from '../../hooks/useNavigationActions';
import { formatLabeledScore, getPlayedColumns } from '../../utils/scoreFormat';
import { CourtThumbnail } from '../court/CourtPicture';
import { Icon } from '../ui/Icon';
import { Chip } from './ui/Chip';
import { WatchScreen, WatchTitle } from './ui/WatchScreen';

export function WatchSportPicker({
  resume,
  sports,
  matchCount,
  onOpenHistory,
  onOpenSettings,
}: SportPickerModel): ReactElement {
  const { primary } = useColors();
  return (
    <WatchScreen header={<WatchTitle>{strings.appName}</WatchTitle>} onBack={exitApp}>
      {resume && (
        <Chip
          aria-label={resume.accessibilityLabel}
          leading={<Icon name="resume" size={26} color={primary} />}
          label={strings.picker.resume}
          secondaryLabel={formatLabeledScore(
            sportNames[resume.match.sport],
            getPlayedColumns(resume.match),
            1,
          )}
          isHighlighted
          onPress={resume.onPress}
        />
      )}
      {sports.map(({ sport, name, isLastPlayed, onPress }) => (
        <Chip
          key={sport}
          leading={<CourtThumbnail sport={sport} width={42} />}
          label={name}
          secondaryLabel={isLastPlayed ? strings.picker.lastPlayed : undefined}
          onPress={onPress}
        />
      ))}
      <Chip
        leading={<Icon name="history" color={primary} />}
        label={strings.history.title}
        secondaryLabel={matchCount > 0 ? strings.picker.matchCount(matchCount) : undefined}
        onPress={onOpenHistory}
      />
      <Chip
        leading={<Icon name="settings" color={primary} />}
        label={strings.settings.title}
        onPress={onOpenSettings}
      />
    </WatchScreen>
  );
}
