import type { ReactElement } from 'react';
import { sportNames } from '../../constants/sportStrings';
import { strings } from '../../constants/strings';
import { useColors } from '../../contexts/ThemeContext';
import type { MatchMenuModel } from '../../hooks/screens/useMatchMenu';
import { Icon } from '../ui/Icon';
import { Chip } from './ui/Chip';
import { PillButton } from './ui/PillButton';
import { WatchCaption, WatchList, WatchTitle } from './ui/WatchScreen';

export function WatchMatchMenu({ sport, subtitle, actions, onBack }: MatchMenuModel): ReactElement {
  const colors = useColors();
  const header = (
    <>
      <WatchTitle>{sportNames[sport]}</WatchTitle>
      <WatchCaption>{subtitle}</WatchCaption>
    </>
  );

  return (
    <WatchList header={header} onBack={onBack}>
      {actions.map(({ label, icon, isDestructive, onPress }) => {
        const color = isDestructive ? colors.danger : colors.text;
        return (
          <Chip
            key={label}
            leading={<Icon name={icon} size={20} color={color} />}
            label={label}
            labelColor={color}
            onPress={onPress}
          />
        );
      })}
      <PillButton label={strings.back} onPress={onBack} />
    </WatchList>
  );
}
