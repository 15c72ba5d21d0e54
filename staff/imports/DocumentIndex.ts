import type { Problem } from '../cells/CellError';
import { toComparisonKey } from '../cells/cellText';
import { WHOLE_PREFECTURE } from '../cells/MunicipalityIndex';
import type { RowValues, SheetLayout } from '../layouts/SheetLayout';

/** `id` is undefined when no document matches. */
type Match = { id: string | undefined } | { problem: Problem };

/** Excel drops the leading zeros of a numeric id. */
function getSourceId({ sourceId }: RowValues): string {
  return String(sourceId ?? '').replace(/^0+(?=\d)/, '');
}

function getSourceKey(values: RowValues): string {
  return `source:${values.municipalityId}:${getSourceId(values)}`;
}

function createAmbiguityProblem(candidates: RowValues[]): Problem {
  const ids = candidates.map(({ id }) => id).join(', ');
  return {
    field: null,
    remedy: {
      en: `It may be the same as ${ids}. If so, write that id under さんポイントID; if not, give it a distinct name.`,
      ja: `登録済みの ${ids} と区別できません。同じものなら「さんポイントID」にそのIDを書き、別のものなら名前を変えてください。`,
    },
  };
}

function createReusedIdProblem(storedName: unknown): Problem {
  return {
    field: 'sourceId',
    remedy: {
      en: `This id belongs to "${storedName}". If the column holds row numbers, pass --column sourceId=. To replace that entry, edit an export.`,
      ja: `このIDは「${storedName}」に使われています。別のIDにするか、空欄にしてください。`,
    },
  };
}

/** Finds the document of a row: by our id, else by the publisher's id, else by its identity. */
export class DocumentIndex {
  private readonly layout: SheetLayout;
  private readonly valuesById = new Map<string, RowValues>();
  private readonly idsByKey = new Map<string, Set<string>>();

  constructor(layout: SheetLayout) {
    this.layout = layout;
  }

  addDocument(id: string, values: RowValues): void {
    this.valuesById.set(id, { ...values, id });
    const keys = [this.getIdentityKey(values), ...(values.sourceId ? [getSourceKey(values)] : [])];
    for (const key of keys) this.idsByKey.set(key, (this.idsByKey.get(key) ?? new Set()).add(id));
  }

  /** `statedMunicipalityId` is the one that the row itself gives, without any default. */
  matchRow(values: RowValues, statedMunicipalityId: RowValues[string]): Match {
    if (this.valuesById.has(String(values.id ?? ''))) return { id: String(values.id) };

    const sourceMatches = values.sourceId ? this.listDocuments(getSourceKey(values)) : [];
    const candidates = sourceMatches.length > 0 ? sourceMatches : this.listIdentityMatches(values);
    const [candidate] = candidates;
    if (candidate === undefined) return { id: undefined };
    // Two towns can hold events of one name at the same time, each in its own 保健センター.
    const isInOtherMunicipality =
      statedMunicipalityId &&
      ![statedMunicipalityId, WHOLE_PREFECTURE].includes(String(candidate.municipalityId));
    if (candidates.length > 1 || values.id || isInOtherMunicipality) {
      return { problem: createAmbiguityProblem(candidates) };
    }
    if (this.isUnrelated(values, candidate)) {
      return { problem: createReusedIdProblem(this.layout.getIdentity(candidate)[0]) };
    }
    return { id: String(candidate.id) };
  }

  private listDocuments(key: string): RowValues[] {
    return [...(this.idsByKey.get(key) ?? [])].map((id) => this.valuesById.get(id) ?? {});
  }

  /** Two entries to which the publisher gave different ids are distinct. */
  private listIdentityMatches(values: RowValues): RowValues[] {
    return this.listDocuments(this.getIdentityKey(values)).filter(
      (stored) =>
        !values.sourceId || !stored.sourceId || getSourceId(stored) === getSourceId(values),
    );
  }

  private listIdentityParts(values: RowValues): string[] {
    return this.layout.getIdentity(values).map((part) => toComparisonKey(String(part ?? '')));
  }

  private getIdentityKey(values: RowValues): string {
    return JSON.stringify(this.listIdentityParts(values));
  }

  /** A new name together with a new venue, address or start means that the id was reused. */
  private isUnrelated(values: RowValues, stored: RowValues): boolean {
    const storedParts = this.listIdentityParts(stored);
    const [isRenamed = false, ...otherDifferences] = this.listIdentityParts(values).map(
      (part, index) => part !== '' && part !== storedParts[index],
    );
    return isRenamed && otherDifferences.includes(true);
  }
}
