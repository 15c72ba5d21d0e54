/** Returns the strings outside a Text in a rendered native tree. Only a phone reports them. */
export function listUnwrappedStrings(node): string[] {
  if (Array.isArray(node)) return node.flatMap(listUnwrappedStrings);
  if (typeof node === 'string') return [node];
  return node === null || node.type === 'Text' ? [] : listUnwrappedStrings(node.children);
}
