interface FieldOverride {
  collectionGroup: string;
  fieldPath: string;
  indexes: { order?: string; arrayConfig?: string; queryScope: string }[];
}

/** The content of `firestore.indexes.json`, which the emulator ignores. */
export interface IndexFile {
  indexes: { collectionGroup: string; queryScope: string; fields: { fieldPath: string }[] }[];
  fieldOverrides: FieldOverride[];
}

/** Returns the override of the top-level field in `fieldPath`, else the collection's `*`. */
export function findFieldOverride(
  { fieldOverrides }: IndexFile,
  collectionId: string,
  fieldPath: string,
): FieldOverride | undefined {
  const overrides = fieldOverrides.filter(
    ({ collectionGroup }) => collectionGroup === collectionId,
  );
  const [fieldName] = fieldPath.split('.');
  return (
    overrides.find((override) => override.fieldPath === fieldName) ??
    overrides.find((override) => override.fieldPath === '*')
  );
}
