import { useTranslation } from 'react-i18next';
import type { RankingRow, RankingScope } from '../../domain/rankings/ranking';
import { HIDDEN_NAME_IDS } from '../../services/publicNames/publicNames';
import { useSetting, useUser } from '../account/useAccount';
import { useMunicipalityOptions } from '../useMunicipalities';

/** Returns a function that gives the name to show for a row of `scope`. */
export function useRowName(scope: RankingScope): (row: RankingRow) => string {
  const { t } = useTranslation();
  const userId = useUser().id;
  const hiddenIds = useSetting(HIDDEN_NAME_IDS);
  const municipalities = useMunicipalityOptions();

  return ({ targetId, label }) => {
    if (targetId !== null && hiddenIds.includes(targetId)) return t('publicNames.hidden');
    const name = label ?? t(scope === 'group' ? 'publicNames.hidden' : 'publicNames.anonymous');
    if (scope === 'municipality') {
      return municipalities.find(({ value }) => value === targetId)?.label ?? name;
    }
    return targetId === userId ? t('rankings.ownName', { name }) : name;
  };
}
