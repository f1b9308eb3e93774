import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single-choice list. */
export function OptionRow({ isSelected, ...rowProps }: Props) {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} color="accentText" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="textMuted" />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={indicator} {...rowProps} />;
}
