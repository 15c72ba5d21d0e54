/** A woman born in 1970 who lives in 萩市, and whose label is `id`. */
export function createResident(id: string, stepTotals, fields = {}) {
  const profile = { birthYear: 1970, sex: 'f', municipalityId: '35204' };
  return { id, label: id, ...profile, groupId: null, createdAt: 0, stepTotals, ...fields };
}

/** A group of 3 whose label is `id`. */
export function createGroup(id: string, fields = {}) {
  return { id, label: id, isExcluded: false, memberCount: 3, countedMemberCount: 3, ...fields };
}

export function createPopulation(residents, groups = [], excludedUserIds = []) {
  const municipalities = [
    { id: '35204', name: '萩市' },
    { id: '35210', name: '光市' },
  ];
  return { residents, groups, municipalities, excludedUserIds: new Set(excludedUserIds) };
}
