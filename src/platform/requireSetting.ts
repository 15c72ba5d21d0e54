export function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`Required setting ${name} is missing or empty`);
  return value;
}
