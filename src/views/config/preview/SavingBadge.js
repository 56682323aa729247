import {describeSaving} from '../../../lighting/nightText';
import Badge from '../../components/Badge';

/** Shows nothing unless `savingPct` is a number. */
const SavingBadge = ({savingPct}) => {
  if (!Number.isFinite(savingPct)) {
    return null;
  }
  const isSaving = Math.round(savingPct) > 0;
  return (
    <Badge
      label={describeSaving(savingPct)}
      tone={isSaving ? 'success' : 'warning'}
      icon={isSaving ? 'leaf' : 'flash-outline'}
    />
  );
};

export default SavingBadge;
