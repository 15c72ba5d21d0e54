import { useState, type ReactNode } from 'react';
import { getOwnTargetId } from '../../domain/rankings/ownRank';
import type { RankingRow, RankingScope } from '../../domain/rankings/ranking';
import { useUser } from '../../hooks/account/useAccount';
import { useRowName } from '../../hooks/publicNames/useRowName';
import { NameSheet, type PressedName } from '../publicNames/NameSheet';
import type { RankedRowProps } from './RankedRow';

interface RankingRowOptions {
  /** Defaults to the resident, their group or their municipality. A contest's team can differ. */
  ownTargetId?: string | null;
  canRemoveMembers?: boolean;
}

interface RankingRowControls {
  getRowProps: (row: RankingRow) => RankedRowProps;
  /** The sheet of the pressed row. Render it once. */
  sheet: ReactNode;
}

/** Names the rows of a ranking or member list, and opens a sheet for a row that has actions. */
export function useRankingRows(
  scope: RankingScope,
  { ownTargetId, canRemoveMembers = false }: RankingRowOptions = {},
): RankingRowControls {
  const user = useUser();
  const getRowName = useRowName(scope);
  const [target, setTarget] = useState<PressedName | null>(null);

  function getRowProps(row: RankingRow): RankedRowProps {
    const { targetId, label } = row;
    const name = getRowName(row);
    const isOwn = targetId !== null && targetId === (ownTargetId ?? getOwnTargetId(user, scope));
    if (scope === 'municipality') return { row, name, isOwn, hasAvatar: false };

    const hasActions = !isOwn && (label !== null || canRemoveMembers);
    if (targetId === null || !hasActions) return { row, name, isOwn };
    return { row, name, isOwn, onPress: () => setTarget({ scope, targetId, name, label }) };
  }

  const sheet = target && (
    <NameSheet target={target} canRemoveMember={canRemoveMembers} onClose={() => setTarget(null)} />
  );
  return { getRowProps, sheet };
}
