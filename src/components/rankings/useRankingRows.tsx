import { useState, type ReactNode } from 'react';
import { getOwnTargetId } from '../../domain/rankings/ownRank';
import type { RankingRow, RankingScope } from '../../domain/rankings/ranking';
import { useUser } from '../../hooks/account/useAccount';
import { useRowName } from '../../hooks/publicNames/useRowName';
import { NameSheet, type NameTarget } from '../publicNames/NameSheet';
import type { RankedRowProps } from './RankedRow';

interface RankingRowControls {
  getRowProps: (row: RankingRow) => RankedRowProps;
  /** The sheet of the pressed row. Render it once. */
  sheet: ReactNode;
}

/** Names the rows of a ranking or member list, and opens a sheet for a row that has actions. */
export function useRankingRows(
  scope: RankingScope,
  { canRemoveMembers } = { canRemoveMembers: false },
): RankingRowControls {
  const ownTargetId = getOwnTargetId(useUser(), scope);
  const getRowName = useRowName(scope);
  const [target, setTarget] = useState<NameTarget | null>(null);

  function getRowProps(row: RankingRow): RankedRowProps {
    const { targetId } = row;
    const name = getRowName(row);
    const isOwn = targetId !== null && targetId === ownTargetId;
    const hasPublicName = row.label !== null;
    const hasActions = !isOwn && (hasPublicName || canRemoveMembers);
    if (scope === 'municipality' || targetId === null || !hasActions) return { row, name, isOwn };
    return { row, name, isOwn, onPress: () => setTarget({ scope, targetId, name, hasPublicName }) };
  }

  const sheet = target && (
    <NameSheet target={target} canRemoveMember={canRemoveMembers} onClose={() => setTarget(null)} />
  );
  return { getRowProps, sheet };
}
