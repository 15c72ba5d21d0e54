export async function expectRefusal(call: Promise<unknown>, reason: string) {
  await expect(call).rejects.toMatchObject({ details: { reason } });
}
